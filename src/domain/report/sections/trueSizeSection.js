import { printColors } from '../../../theme/printColors';
import { isMeasurable, toAlignedFrame } from '../../geometry';
import { POINTS_PER_MM } from '../pageGeometry';
import { drawGroup, drawRect, drawStroke, drawText } from '../svg';
import { addSpaceBefore, createTextBlocks } from '../textBlocks';
import { textStyles } from '../textStyles';
import { tileContour } from '../tileContour';
import { truncateText, wrapText } from '../wrapText';
import { drawTrueSizeTile } from './trueSizeTile';

const HEADING_HEIGHT = 42;
const CHECK_AREA_HEIGHT = 44;
const CHECK_BAR_MM = 100;
const CHECK_TICK_MM = 10;

function drawHeading(context, tracing, sheet) {
  const { t, formatDate, formatLocation, joinDetails, page, measureText } = context;
  const overline = joinDetails([t('reportDocument.trueSize.title'), sheet]).toUpperCase();
  const name = formatLocation(tracing);
  const title = joinDetails([
    truncateText(name, textStyles.heading, page.contentWidth * 0.6, measureText),
    formatDate(tracing.visitDate),
  ]);
  return drawText(overline, textStyles.overline) + drawText(title, textStyles.heading, { y: 12 });
}

function drawCheckBar({ t, page, measureText }) {
  const barWidth = CHECK_BAR_MM * POINTS_PER_MM;
  const ticks = Array.from(
    { length: CHECK_BAR_MM / CHECK_TICK_MM + 1 },
    (_, index) => `M${index * CHECK_TICK_MM * POINTS_PER_MM} 4v${index % 5 === 0 ? 9 : 6}`,
  );
  const label = t('reportDocument.trueSize.checkBar', { lengthMm: CHECK_BAR_MM });
  const instructions = t('reportDocument.trueSize.instructions', { lengthMm: CHECK_BAR_MM });
  const style = textStyles.footer;
  const textX = barWidth + 20;
  return [
    drawRect({ y: 4, width: barWidth, height: 2.5, fill: printColors.text }),
    drawStroke(ticks.join(''), { color: printColors.text, width: 0.5 }),
    drawText(label, textStyles.strongCaption, { y: 17 }),
    ...wrapText(instructions, style, page.contentWidth - textX, measureText).map((line, index) =>
      drawText(line, style, { x: textX, y: index * style.lineHeight }),
    ),
  ].join('');
}

function createTracingBlocks(context, tracing) {
  const { t, formatDate, formatLocation, page } = context;
  const size = {
    width: page.contentWidth,
    height: page.contentHeight - HEADING_HEIGHT - CHECK_AREA_HEIGHT,
  };
  const points = toAlignedFrame(tracing);
  const tiles = tileContour(points, {
    widthMm: size.width / POINTS_PER_MM,
    heightMm: size.height / POINTS_PER_MM,
  });
  if (tiles === null) {
    const notice = t('reportDocument.trueSize.tooLarge', {
      location: formatLocation(tracing),
      date: formatDate(tracing.visitDate),
    });
    return addSpaceBefore(18, createTextBlocks(context, notice, textStyles.notice));
  }
  return tiles.map((tile, index) => {
    const sheet = t('reportDocument.trueSize.sheet', { number: index + 1, total: tiles.length });
    const svg = [
      drawHeading(context, tracing, sheet),
      drawGroup(0, HEADING_HEIGHT, drawTrueSizeTile(t, { tracing, points, tiles, tile, size })),
      drawGroup(0, HEADING_HEIGHT + size.height + 12, drawCheckBar(context)),
    ].join('');
    return { height: page.contentHeight, svg };
  });
}

/** One full-page block per tile of each calibrated and aligned tracing in the report. */
export function createTrueSizeSection(context, { visits, comparisons }) {
  const tracings = [
    ...visits.flatMap(({ visitDate, tracings: visitTracings }) =>
      visitTracings.map(tracing => ({ ...tracing, visitDate })),
    ),
    ...comparisons.flatMap(comparison => comparison.tracings),
  ];
  const tracingsById = new Map(tracings.map(tracing => [tracing.id, tracing]));
  return [...tracingsById.values()]
    .filter(isMeasurable)
    .flatMap(tracing => createTracingBlocks(context, tracing));
}
