import { measureTilt, updateLevelReading } from './levelReading';

const getGravityAcross = degrees => 9.81 * Math.sin((degrees * Math.PI) / 180);
const getGravityAlong = degrees => 9.81 * Math.cos((degrees * Math.PI) / 180);

/** Flat over a sheet, with the right edge lowered by `degrees`. */
const getFlatGravity = degrees => ({
  x: getGravityAcross(degrees),
  y: 0,
  z: -getGravityAlong(degrees),
});

/** Feeds a sample every 50 ms from 0 to `durationMs`, and returns the last reading. */
function feedSamples(durationMs, getDegrees) {
  let reading = null;
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 50) {
    reading = updateLevelReading(reading, { gravity: getFlatGravity(getDegrees(timeMs)), timeMs });
  }
  return reading;
}

describe('measureTilt', () => {
  test.each([
    ['flat', { x: 0, y: -getGravityAcross(5), z: -getGravityAlong(5) }],
    ['upright', { x: 0, y: -getGravityAlong(5), z: -getGravityAcross(5) }],
    ['upright', { x: getGravityAcross(5), y: -getGravityAlong(5), z: 0 }],
    ['upright', { x: -getGravityAlong(5), y: getGravityAcross(5), z: 0 }],
  ])('measures 5 degrees from %s for %j', (pose, gravity) => {
    expect(measureTilt(gravity)).toMatchObject({ pose, tiltDegrees: expect.closeTo(5) });
  });

  test.each([
    [44, 'flat'],
    [46, 'upright'],
  ])('at %i degrees the nearer pose is %s', (degrees, pose) => {
    expect(
      measureTilt({ x: 0, y: -getGravityAcross(degrees), z: -getGravityAlong(degrees) }).pose,
    ).toBe(pose);
  });

  test('combines the tilt about both axes', () => {
    const gravity = {
      x: getGravityAcross(1.5),
      y: getGravityAcross(1.5),
      z: -getGravityAlong(1.5),
    };
    expect(measureTilt(gravity).tiltDegrees).toBeCloseTo(2.12);
  });

  test.each([
    ['flat, left edge raised', getFlatGravity(3), { x: -3, y: 0 }],
    [
      'flat, top edge raised',
      { x: 0, y: -getGravityAcross(3), z: -getGravityAlong(3) },
      { x: 0, y: -3 },
    ],
    [
      'upright, left edge raised',
      { x: getGravityAcross(3), y: -getGravityAlong(3), z: 0 },
      { x: -3, y: 0 },
    ],
    [
      'upright, aimed downwards',
      { x: 0, y: -getGravityAlong(3), z: -getGravityAcross(3) },
      { x: 0, y: 3 },
    ],
  ])('places the bubble when %s', (description, gravity, { x, y }) => {
    expect(measureTilt(gravity).bubbleDegrees).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });
});

describe('updateLevelReading', () => {
  test('is level after 1 s under 2 degrees', () => {
    expect(feedSamples(1000, () => 1.99).status).toBe('level');
  });

  test('is still settling just before 1 s', () => {
    expect(feedSamples(950, () => 0).status).toBe('settling');
  });

  test('is tilted past 2 degrees, however steady', () => {
    expect(feedSamples(3000, () => 2.01).status).toBe('tilted');
  });

  test('tolerates hand tremor', () => {
    expect(feedSamples(1000, timeMs => 0.4 * Math.cos(timeMs)).status).toBe('level');
  });

  test('keeps settling while the phone sways within 2 degrees', () => {
    expect(feedSamples(3000, timeMs => 1.5 * Math.sin(timeMs / 100)).status).toBe('settling');
  });

  test('restarts the second after one tilted sample', () => {
    expect(feedSamples(2000, timeMs => (timeMs === 1500 ? 2.1 : 1.5)).status).toBe('settling');
  });

  test('restarts the second after a gap in the samples', () => {
    const levelReading = feedSamples(1000, () => 0);
    const sample = { gravity: getFlatGravity(0), timeMs: 9000 };
    expect(updateLevelReading(levelReading, sample).status).toBe('settling');
  });
});
