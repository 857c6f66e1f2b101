import { containsPoint } from './rectangle';
import { moveTrimEnd, NO_TRIM } from './trim';

/**
 * `rectangle` is null for the whole photo. `search` is the running `{rectangle, target}` or null.
 * `outcome` describes the last search: 'found', 'notFound', 'cancelled' or 'failed'.
 */
export const INITIAL_ASSIST_STATE = {
  rectangle: null,
  search: null,
  stageName: null,
  outcome: null,
  suggestion: null,
  trim: NO_TRIM,
};

function searchArea(rectangle) {
  return { ...INITIAL_ASSIST_STATE, rectangle, search: { rectangle, target: null } };
}

/** Returns the state in which Assist opens: idle, or already searching the whole photo. */
export function createAssistState(isSearchImmediate) {
  return isSearchImmediate ? searchArea(null) : INITIAL_ASSIST_STATE;
}

/** A stray tap must not cost the suggestion, so it stays until another line is found. */
function searchTarget(state, target) {
  const isInArea = state.rectangle === null || containsPoint(state.rectangle, target, 0);
  const search = { rectangle: isInArea ? state.rectangle : null, target };
  return { ...state, search, stageName: null };
}

function finishSearch(state, points) {
  if (points === null) {
    return { ...state, search: null, outcome: 'notFound' };
  }
  const { rectangle } = state.search;
  return { ...INITIAL_ASSIST_STATE, rectangle, outcome: 'found', suggestion: points };
}

export function reduceAssist(state, action) {
  switch (action.type) {
    case 'searchArea':
      return searchArea(action.rectangle);
    case 'searchTarget':
      return searchTarget(state, action.target);
    case 'reportStage':
      return { ...state, stageName: action.stageName };
    case 'finishSearch':
      return action.search === state.search ? finishSearch(state, action.points) : state;
    case 'failSearch':
      return { ...state, search: null, outcome: 'failed' };
    case 'cancelSearch':
      return { ...state, search: null, outcome: 'cancelled' };
    case 'moveTrimEnd':
      return { ...state, trim: moveTrimEnd(state.trim, action.endName, action.fraction) };
    case 'reset':
      return INITIAL_ASSIST_STATE;
    default:
      throw new Error(`Unknown assist action type: ${action.type}`);
  }
}
