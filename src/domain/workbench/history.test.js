import { amendStep, createHistory, MAX_UNDO_STEPS, pushStep, redoStep, undoStep } from './history';

const pushValues = values => values.reduce(pushStep, createHistory(0));

test('undo restores the previous value and redo the later one', () => {
  const undone = undoStep(pushValues([1, 2]));
  expect([undone.present, redoStep(undone).present]).toEqual([1, 2]);
});

test('only the latest 100 steps can be undone', () => {
  let history = pushValues(Array.from({ length: 150 }, (_, index) => index + 1));
  for (let stepIndex = 0; stepIndex < MAX_UNDO_STEPS + 20; stepIndex++) {
    history = undoStep(history);
  }
  expect(history.present).toBe(50);
});

test('a new step discards the redo stack', () => {
  expect(redoStep(pushStep(undoStep(pushValues([1, 2])), 3)).present).toBe(3);
});

test('an identical value adds no step', () => {
  expect(undoStep(pushValues([1, 1])).present).toBe(0);
});

test('an amended step is undone as one', () => {
  expect(undoStep(amendStep(pushValues([1]), 2)).present).toBe(0);
});
