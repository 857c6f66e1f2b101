import {
  drawApexGuide,
  drawCardboard,
  drawCreases,
  drawGraphPaper,
  drawHandwriting,
  drawLinedPaper,
  drawRetracedSections,
  drawRulerAndTable,
  drawSecondCurve,
  drawShadow,
  drawStains,
  drawTickMarks,
} from './disturbances';
import { createTopline, createWithers } from './shapes';

const createSteepWithers = random =>
  createWithers(random, { depthRange: [1.6, 2.6], apexRange: [0.15, 0.5] });

/** Options of `generateSheet` for each category that contains a contour. */
export const POSITIVE_CATEGORIES = {
  'plain paper': {},
  'faint pencil': { penTypes: ['faintPencil'] },
  'broad marker': { penTypes: ['broadMarker'] },
  'graph paper': { disturbances: [drawGraphPaper] },
  'lined paper': { disturbances: [drawLinedPaper] },
  cardboard: { disturbances: [drawCardboard], penTypes: ['marker', 'ballpoint'] },
  'hard shadow': { disturbances: [drawShadow] },
  'creases and stains': { disturbances: [drawCreases, drawStains] },
  'handwriting and tick marks': { disturbances: [drawHandwriting, drawTickMarks] },
  'guide line at the apex': { disturbances: [drawApexGuide] },
  'ruler and table': { disturbances: [drawRulerAndTable] },
  'faint pencil on graph paper': { penTypes: ['faintPencil'], disturbances: [drawGraphPaper] },
  'faint pencil in shadow': { penTypes: ['faintPencil'], disturbances: [drawShadow] },
  'unsteady hand': { maxTremorPx: 3 },
  'retraced sections': { disturbances: [drawRetracedSections] },
  'pen skips': { hasPenSkips: true },
  'second curve': { disturbances: [drawSecondCurve] },
  'steep withers': { createShape: createSteepWithers },
  topline: { createShape: createTopline },
  'topline on lined paper': { createShape: createTopline, disturbances: [drawLinedPaper] },
  'sideways or upside down': { angles: [Math.PI / 2, Math.PI, -Math.PI / 2] },
  diagonal: { angles: [0.6, 2.3, -0.9] },
  'cut curve': { isCut: true },
  'cut curve on graph paper': { isCut: true, disturbances: [drawGraphPaper] },
  'several disturbances': {
    hasPenSkips: true,
    disturbances: [drawGraphPaper, drawHandwriting, drawCreases, drawShadow],
  },
};

/** Options of `generateSheet` for each category that contains no contour. */
export const NEGATIVE_CATEGORIES = {
  'blank paper': { isNegative: true },
  'empty graph paper': { isNegative: true, disturbances: [drawGraphPaper] },
  'empty lined paper': { isNegative: true, disturbances: [drawLinedPaper] },
  'empty cardboard': { isNegative: true, disturbances: [drawCardboard] },
  'shadow only': { isNegative: true, disturbances: [drawShadow] },
  'handwriting only': { isNegative: true, disturbances: [drawHandwriting, drawHandwriting] },
  'creases and stains only': { isNegative: true, disturbances: [drawCreases, drawStains] },
  'ruler and table only': { isNegative: true, disturbances: [drawRulerAndTable] },
};

export const CATEGORIES = { ...POSITIVE_CATEGORIES, ...NEGATIVE_CATEGORIES };
