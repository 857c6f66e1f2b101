import { printColors } from '../../../theme/printColors';
import { layoutContours } from '../../geometry';
import { drawContours, drawPeakRing, getComparisonStroke } from '../drawContours';
import { createFigureBlocks, getColumnCount, getFigureSize } from '../figureBlocks';
import { drawGroup, drawRect, drawStroke, drawText } from '../svg';
import { addSpaceBefore } from '../textBlocks';
import { textStyles } from '../textStyles';

const OVERLAY_HEIGHT = 220;
const PANEL_ASPECT_RATIO = 1.5;
const LEGEND_LINE_HEIGHT = 16;
const LEGEND_ITEM_GAP = 16;

/** Returns each tracing's date, with the first marked as the baseline. */
export function getTracingNames({ t, formatDate }, tracings) {
  return tracings.map(({ visitDate }, index) =>
    index === 0 ? t('geometry.baseline', { date: formatDate(visitDate) }) : formatDate(visitDate),
  );
}

// An item is `{text, symbol, symbolWidth}`. Items flow from left to right and wrap.
function createLegendBlocks({ page, measureText }, items) {
  const style = textStyles.strongCaption;
  const blocks = [];
  let x = Infinity;
  for (const { text, symbol, symbolWidth } of items) {
    const textX = symbolWidth + 5;
    const itemWidth = textX + measureText(text, style);
    if (x + itemWidth > page.contentWidth) {
      blocks.push({ height: LEGEND_LINE_HEIGHT, svg: '' });
      x = 0;
    }
    blocks[blocks.length - 1].svg += drawGroup(x, 0, symbol + drawText(text, style, { x: textX }));
    x += itemWidth + LEGEND_ITEM_GAP;
  }
  return addSpaceBefore(8, blocks);
}

function getLegendItems(context, tracings, layout) {
  const { t } = context;
  const gapSymbol = drawRect({ y: 2, width: 8, height: 8, radius: 2, fill: printColors.gap });
  const gridSymbol = drawStroke('M0 2h8v8h-8zM4 2v8M0 6h8', {
    color: printColors.guide,
    width: 0.5,
  });
  return [
    ...getTracingNames(context, tracings).map((text, index) => ({
      text,
      symbol: drawStroke('M0 6H25', getComparisonStroke(index)),
      symbolWidth: 25,
    })),
    layout.peak && { text: t('reportDocument.gap'), symbol: gapSymbol, symbolWidth: 8 },
    layout.peak && { text: t('geometry.peakGap'), symbol: drawPeakRing(4, 6, 4), symbolWidth: 8 },
    layout.grid && {
      text: t('geometry.gridStep', layout.grid),
      symbol: gridSymbol,
      symbolWidth: 8,
    },
  ].filter(Boolean);
}

function createOverlayBlocks(context, tracings, result) {
  const size = { width: context.page.contentWidth, height: OVERLAY_HEIGHT };
  const layout = layoutContours(tracings, { ...size, padding: 18 }, result);
  const strokes = tracings.map((_, index) => getComparisonStroke(index));
  const svg = drawContours(context.t, layout, { ...size, strokes, isOverlay: true });
  return [
    { height: OVERLAY_HEIGHT, svg, keepWithNext: true },
    ...createLegendBlocks(context, getLegendItems(context, tracings, layout)),
  ];
}

function createSideBySideBlocks(context, tracings, result) {
  const { t } = context;
  const size = getFigureSize(context, getColumnCount(tracings.length), PANEL_ASPECT_RATIO);
  const layout = layoutContours(tracings, { ...size, padding: 14 }, result);
  const figures = getTracingNames(context, tracings).map((title, panelIndex) => {
    const strokes = tracings.map((_, index) =>
      index === panelIndex ? getComparisonStroke(index) : null,
    );
    return {
      title,
      detail: layout.grid ? t('geometry.gridStep', layout.grid) : '',
      svg: drawContours(t, layout, { ...size, strokes }),
    };
  });
  return createFigureBlocks(context, figures, size);
}

/** Draws `comparison` in the mode it was saved in. `result` is its `compareTracings` result. */
export function createComparisonDrawingBlocks(context, comparison, result) {
  const createBlocks = comparison.mode === 'side' ? createSideBySideBlocks : createOverlayBlocks;
  return createBlocks(context, comparison.tracings, result);
}
