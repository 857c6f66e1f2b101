import { printColors } from '../../theme/printColors';
import { getPageGeometry } from './pageGeometry';
import { paginateBlocks } from './paginateBlocks';
import { createAdjustmentSection } from './sections/adjustmentSection';
import { createComparisonSection } from './sections/comparisonSection';
import { createCoverSection } from './sections/coverSection';
import { createTrueSizeSection } from './sections/trueSizeSection';
import { createVisitSection } from './sections/visitSection';
import { drawGroup, drawRect, drawText } from './svg';
import { textStyles } from './textStyles';
import { truncateText } from './wrapText';

const HEADER_Y = 28;
const FOOTER_GAP = 14;

function drawHeader({ t, formatDate, page, measureText }, { horse, reportDate }) {
  const name = truncateText(
    horse.name,
    textStyles.strongCaption,
    page.contentWidth / 2,
    measureText,
  );
  const title = t('reportDocument.runningTitle', { date: formatDate(reportDate) });
  return [
    drawText(name, textStyles.strongCaption),
    drawText(title, textStyles.caption, { x: page.contentWidth, align: 'right' }),
    drawRect({ y: 17, width: page.contentWidth, height: 0.5, fill: printColors.rule }),
  ].join('');
}

function drawFooter({ t, page }, number, total) {
  const pageLabel = t('reportDocument.pageNumber', { number, total });
  return [
    drawRect({ width: page.contentWidth, height: 0.5, fill: printColors.rule }),
    drawText(t('reportDocument.disclaimer'), textStyles.footer, { y: 7 }),
    drawText(pageLabel, textStyles.strongCaption, { x: page.contentWidth, y: 6, align: 'right' }),
  ].join('');
}

/**
 * Lays out `content` (see `selectReportContent`) and returns `{title, page, pageSvgs}`. Every line
 * has a fixed position, so no web view reflows or paginates anything.
 * `textFunctions` holds `t`, `formatDate`, `formatLocation`, `joinDetails` and
 * `measureText(text, style)`, which returns a width in points.
 */
export function planReport(content, textFunctions) {
  const page = getPageGeometry(content.paper);
  const context = { ...textFunctions, page };
  const blocks = [
    ...createCoverSection(context, content),
    ...content.visits.flatMap(visit => createVisitSection(context, visit)),
    ...createAdjustmentSection(context, content.visits),
    ...content.comparisons.flatMap(comparison => createComparisonSection(context, comparison)),
    ...(content.includeTrueSizePages ? createTrueSizeSection(context, content) : []),
  ];
  const pages = paginateBlocks(blocks, page.contentHeight);

  const header = drawGroup(page.contentLeft, HEADER_Y, drawHeader(context, content));
  const footerY = page.contentTop + page.contentHeight + FOOTER_GAP;
  const pageSvgs = pages.map((entries, index) =>
    [
      index === 0 ? '' : header,
      ...entries.map(({ block, y }) => drawGroup(page.contentLeft, page.contentTop + y, block.svg)),
      drawGroup(page.contentLeft, footerY, drawFooter(context, index + 1, pages.length)),
    ].join(''),
  );
  const title = context.t('reportDocument.fileTitle', {
    horse: content.horse.name,
    date: content.reportDate,
  });
  return { title, page, pageSvgs };
}
