export const MAX_UNDO_STEPS = 100;

export function createHistory(present) {
  return { past: [], present, future: [] };
}

/** Makes `present` the current value as one undo step. An identical value adds no step. */
export function pushStep(history, present) {
  if (present === history.present) {
    return history;
  }
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present, future: [] };
}

/** Replaces the current value, so that a repeating gesture stays one undo step. */
export function amendStep(history, present) {
  return { ...history, present };
}

export function undoStep(history) {
  const { past, present, future } = history;
  if (past.length === 0) {
    return history;
  }
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoStep(history) {
  const { past, present, future } = history;
  if (future.length === 0) {
    return history;
  }
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
