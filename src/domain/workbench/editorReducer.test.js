import { createArch } from '../../../test/createArch';
import { createEditorState, reduceEditor } from './editorReducer';
import { createPointHandle } from './handles';
import { createDocument } from './tracingDocument';

const initialState = createEditorState({
  document: createDocument({ location: 'withers', locationLabel: '', measurementId: null }, []),
  lengthInput: { text: '10', unit: 'cm' },
  imageSize: { width: 4000, height: 3000 },
});
const runActions = (...actions) => actions.flat().reduce(reduceEditor, initialState);
const getDocument = (...actions) => runActions(...actions).history.present;
const placeHandle = (field, x) => ({
  type: 'moveHandle',
  handle: { field },
  position: { x, y: 50 },
});
const nudgeRight = isRepeat => ({ type: 'nudgeHandle', deltaX: 1, deltaY: 0, isRepeat });
const undo = { type: 'undo' };
const confirmScale = { type: 'confirmScale' };
const placeScale = [
  { type: 'selectTool', tool: 'scale' },
  placeHandle('scalePx1', 100),
  placeHandle('scalePx2', 300),
];

test('a stroke is one undo step', () => {
  const stroke = { type: 'finishStroke', stroke: createArch(300), scale: 1 };
  expect(getDocument(stroke).points.length).toBeGreaterThan(10);
  expect(getDocument(stroke, undo).points).toEqual([]);
});

test('selecting a handle without moving it adds no undo step', () => {
  expect(getDocument(placeScale, placeHandle('scalePx2', 300), undo).scalePx2).toBeNull();
});

test('a held nudge button is one undo step', () => {
  const hold = [false, true, true].map(nudgeRight);
  expect(getDocument(placeScale, hold).scalePx2.x).toBe(303);
  expect(getDocument(placeScale, hold, undo).scalePx2.x).toBe(300);
});

test('after zooming in, a nudge moves only the selected point', () => {
  const path = createArch(101);
  const { points } = getDocument(
    { type: 'applyPath', path, mode: 'replace' },
    { type: 'selectHandle', handle: createPointHandle(path, 50, 0.1) },
    { ...nudgeRight(false), scale: 2 },
  );
  expect(points).toEqual(path.with(50, { ...path[50], x: path[50].x + 1 }));
});

test('a tap on the line adds a point and selects it', () => {
  const path = createArch(3);
  const { history, selectedHandle } = runActions(
    { type: 'applyPath', path, mode: 'replace' },
    { type: 'tapPhoto', point: { x: 1250, y: 1330 }, scale: 1 },
  );
  expect([history.present.points.length, selectedHandle.span.index]).toEqual([4, 1]);
});

test('a nudge stops at the edge of the photo', () => {
  expect(getDocument(placeHandle('scalePx1', 4000), nudgeRight(false)).scalePx1.x).toBe(4000);
});

test('confirming the scale stores the length in mm', () => {
  expect(getDocument(placeScale, confirmScale).scaleLengthMm).toBe(100);
});

test('undoing a changed length restores the text of the field', () => {
  const retype = { type: 'changeLengthInput', lengthInput: { text: '25', unit: 'cm' } };
  const state = runActions(placeScale, confirmScale, retype, confirmScale, undo);
  expect(state.lengthInput).toEqual({ text: '10', unit: 'cm' });
});

describe('a tap away from the handles', () => {
  const tap = { type: 'tapPhoto', point: { x: 900, y: 50 }, scale: 1 };

  test('brings the nearest handle to it', () => {
    expect(getDocument(placeScale, tap).scalePx2.x).toBe(900);
  });

  test('leaves a confirmed scale alone', () => {
    expect(getDocument(placeScale, confirmScale, tap).scalePx2.x).toBe(300);
  });
});

test('a path past the point limit is refused whole', () => {
  const state = runActions(
    { type: 'applyPath', path: createArch(3000, 0, 0.4), mode: 'replace' },
    { type: 'applyPath', path: createArch(2001, 0.6, 1), mode: 'append' },
  );
  expect([state.isPointLimitExceeded, state.history.present.points.length]).toEqual([true, 3000]);
});

test('undoing the last points returns to the draw tool', () => {
  expect(runActions({ type: 'applyPath', path: createArch(9), mode: 'replace' }, undo).tool).toBe(
    'draw',
  );
});
