import { fitFrame, layoutGhost } from './framing';

const PORTRAIT_FRAME = { width: 300, height: 400 };

test('a portrait window gets a 3:4 frame, even in a wide box', () => {
  expect(fitFrame({ width: 500, height: 400 }, { width: 390, height: 844 })).toEqual(
    PORTRAIT_FRAME,
  );
});

test('a landscape window gets a 4:3 frame, limited by the width of the box', () => {
  const frame = fitFrame({ width: 400, height: 600 }, { width: 840, height: 700 });
  expect(frame).toEqual({ width: 400, height: 300 });
});

test('a ghost in the orientation of the frame covers it unrotated', () => {
  expect(layoutGhost({ widthPx: 3024, heightPx: 4032 }, PORTRAIT_FRAME, 0)).toEqual({
    box: { left: 0, top: 0, ...PORTRAIT_FRAME },
    clockwiseDegrees: 0,
  });
});

test('a landscape ghost is turned to cover a portrait frame', () => {
  expect(layoutGhost({ widthPx: 4032, heightPx: 3024 }, PORTRAIT_FRAME, 0)).toEqual({
    box: { left: -50, top: 50, width: 400, height: 300 },
    clockwiseDegrees: 90,
  });
});

test('each further turn adds 90 degrees', () => {
  const photo = { widthPx: 4032, heightPx: 3024 };
  const angles = [1, 2, 3].map(count => layoutGhost(photo, PORTRAIT_FRAME, count).clockwiseDegrees);
  expect(angles).toEqual([180, 270, 0]);
});
