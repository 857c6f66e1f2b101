// The tools are `draw`, `edit` and `erase` for the contour, then `scale` and `align`.
import { MAX_TRACING_POINTS } from '../validation/limits';
import { appendPath } from './appendPath';
import { erasePoints, insertPoint } from './controlPoints';
import { createPointHandle, findNearestHandle } from './handles';
import { amendStep, createHistory, pushStep, redoStep, undoStep } from './history';
import { formatReferenceLength, parseReferenceLength } from './referenceLength';
import { simplifyStroke } from './simplifyStroke';
import { getHandlePosition, moveHandle } from './tracingDocument';
import { clampToImage } from './viewport';

export function createEditorState({ document, lengthInput, imageSize, tool }) {
  return {
    imageSize,
    history: createHistory(document),
    tool: tool ?? (document.points.length === 0 ? 'draw' : 'edit'),
    selectedHandle: null,
    lengthInput,
    isPointLimitExceeded: false,
  };
}

function commitDocument(state, document, selectedHandle = null) {
  if (document.points.length > MAX_TRACING_POINTS) {
    return { ...state, selectedHandle: null, isPointLimitExceeded: true };
  }
  const history = pushStep(state.history, document);
  return { ...state, history, selectedHandle, isPointLimitExceeded: false };
}

function commitPoints(state, points, selectedHandle = null) {
  const document = state.history.present;
  const nextDocument = points === document.points ? document : { ...document, points };
  return commitDocument(state, nextDocument, selectedHandle);
}

function commitHandleMove(state, handle, position) {
  const document = moveHandle(state.history.present, handle, position, state.imageSize);
  return commitDocument(state, document, handle);
}

/** Moves through the history, and shows the restored reference length if it differs. */
function restoreHistory(state, history) {
  const { scaleLengthMm } = history.present;
  const isLengthRestored =
    scaleLengthMm !== null && scaleLengthMm !== state.history.present.scaleLengthMm;
  const lengthInput = isLengthRestored
    ? formatReferenceLength(scaleLengthMm, state.lengthInput.unit)
    : state.lengthInput;
  return { ...state, history, lengthInput, selectedHandle: null, isPointLimitExceeded: false };
}

function tapLine(state, { point, scale }) {
  const inserted = insertPoint(state.history.present.points, point, scale);
  if (inserted === null) {
    return { ...state, selectedHandle: null };
  }
  return commitPoints(
    state,
    inserted.points,
    createPointHandle(inserted.points, inserted.index, scale),
  );
}

/** Brings the nearest handle to the tap, unless that would disturb a confirmed value. */
function tapReference(state, { point }) {
  const document = state.history.present;
  const isConfirmed =
    state.tool === 'scale' ? document.scaleLengthMm !== null : document.isAlignmentConfirmed;
  return isConfirmed
    ? { ...state, selectedHandle: null }
    : commitHandleMove(state, findNearestHandle(document, state.tool, point, Infinity), point);
}

const REDUCERS = {
  selectTool: (state, { tool }) => ({ ...state, tool, selectedHandle: null }),

  selectHandle: (state, { handle }) => ({ ...state, selectedHandle: handle }),

  undo: state => restoreHistory(state, undoStep(state.history)),

  redo: state => restoreHistory(state, redoStep(state.history)),

  updateDocument: (state, { update }) => commitDocument(state, update(state.history.present)),

  finishStroke(state, { stroke, scale }) {
    const { points } = state.history.present;
    const path = simplifyStroke(stroke, scale);
    return commitPoints(
      state,
      state.tool === 'erase' ? erasePoints(points, path, scale) : appendPath(points, path),
    );
  },

  applyPath(state, { path, mode }) {
    const points = mode === 'append' ? appendPath(state.history.present.points, path) : path;
    return commitPoints({ ...state, tool: 'edit' }, points);
  },

  moveHandle: (state, { handle, position }) => commitHandleMove(state, handle, position),

  tapPhoto: (state, action) =>
    state.tool === 'edit' ? tapLine(state, action) : tapReference(state, action),

  nudgeHandle(state, { deltaX, deltaY, scale, isRepeat }) {
    const { history, selectedHandle, imageSize } = state;
    if (selectedHandle === null) {
      return state;
    }
    const { x, y } = getHandlePosition(history.present, selectedHandle);
    const position = clampToImage({ x: x + deltaX, y: y + deltaY }, imageSize);
    // The zoom may have changed since the point was selected, and with it the hidden points.
    const handle = selectedHandle.span
      ? createPointHandle(history.present.points, selectedHandle.span.index, scale)
      : selectedHandle;
    const nudged = commitHandleMove(state, handle, position);
    return isRepeat ? { ...nudged, history: amendStep(history, nudged.history.present) } : nudged;
  },

  changeLengthInput: (state, { lengthInput }) => ({ ...state, lengthInput }),

  confirmScale(state) {
    const document = state.history.present;
    const { lengthMm } = parseReferenceLength(state.lengthInput);
    return lengthMm === document.scaleLengthMm
      ? state
      : commitDocument(state, { ...document, scaleLengthMm: lengthMm });
  },
};

export function reduceEditor(state, action) {
  const nextState = REDUCERS[action.type](state, action);
  const needsPoints = nextState.tool === 'edit' || nextState.tool === 'erase';
  return needsPoints && nextState.history.present.points.length === 0
    ? { ...nextState, tool: 'draw' }
    : nextState;
}
