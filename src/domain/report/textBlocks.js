// Builds the blocks that `paginateBlocks` takes. `context` is the one made in `planReport`.
import { printColors } from '../../theme/printColors';
import { getTotalHeight } from './paginateBlocks';
import { drawRect, drawText } from './svg';
import { textStyles } from './textStyles';
import { truncateText, wrapText } from './wrapText';

const MIN_LINES_AT_BREAK = 2;
const SECTION_SPACING = 32;
const HEADING_INDENT = 13;

export function addSpaceBefore(spaceBefore, blocks) {
  return blocks.map((block, index) => (index === 0 ? { ...block, spaceBefore } : block));
}

export function keepWithNext(blocks) {
  return blocks.map(block => ({ ...block, keepWithNext: true }));
}

export function addContinuation(continuation, blocks) {
  return blocks.map(block => ({
    ...block,
    continuation: [...continuation, ...(block.continuation ?? [])],
  }));
}

export function createRuleBlock(context, { color = printColors.rule, height = 0.5 } = {}) {
  return { height, svg: drawRect({ width: context.page.contentWidth, height, fill: color }) };
}

/**
 * Wraps `cells` (`{text, style, x, width, align}`) side by side and returns a block per line, so
 * that a page can break inside them, though not within MIN_LINES_AT_BREAK of either end.
 */
export function createCellBlocks(context, cells) {
  const columns = cells.map(cell => ({
    ...cell,
    anchorX: cell.align === 'right' ? cell.x + cell.width : cell.x,
    lines: wrapText(cell.text, cell.style, cell.width, context.measureText),
  }));
  const lineCount = Math.max(...columns.map(column => column.lines.length));
  const height = Math.max(...cells.map(cell => cell.style.lineHeight));
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const drawnColumns = columns.filter(column => column.lines[lineIndex]);
    const followingLineCount = lineCount - lineIndex - 1;
    const isNearEdge = Math.min(lineIndex + 1, followingLineCount) < MIN_LINES_AT_BREAK;
    return {
      height,
      keepWithNext: followingLineCount > 0 && (isNearEdge || drawnColumns.length === 0),
      svg: drawnColumns
        .map(({ lines, style, anchorX, align }) =>
          drawText(lines[lineIndex], style, {
            x: anchorX,
            y: (height - style.lineHeight) / 2,
            align,
          }),
        )
        .join(''),
    };
  });
}

export function createTextBlocks(context, text, style, indent = 0) {
  const width = context.page.contentWidth - indent;
  return createCellBlocks(context, [{ text, style, x: indent, width }]);
}

/** Returns `blocks` under a small uppercase label, or nothing if there are none. */
export function addLabel(label, blocks) {
  if (blocks.length === 0) {
    return [];
  }
  const svg = drawText(label.toUpperCase(), textStyles.label);
  return [{ height: 18, svg, spaceBefore: 18, keepWithNext: true }, ...blocks];
}

/** Lays out `facts` (`{label, value}`) in `columnCount` columns, each label above its value. */
export function createFactBlocks(context, facts, { columnCount, valueStyle = textStyles.value }) {
  if (facts.length === 0) {
    return [];
  }
  const columnWidth = context.page.contentWidth / columnCount;
  const createRow = (fieldName, style) =>
    createCellBlocks(
      context,
      facts.map((fact, index) => ({
        text: fact[fieldName],
        style,
        x: index * columnWidth,
        width: columnWidth - 12,
      })),
    );
  return [
    ...keepWithNext(createRow('label', textStyles.caption)),
    ...addSpaceBefore(1, createRow('value', valueStyle)),
  ];
}

/** Returns `blocks` under a heading, with a reminder of it at the top of each further page. */
export function createSectionBlocks(context, { overline, title }, blocks) {
  const { t, page, measureText } = context;
  const headingBlocks = [
    ...createTextBlocks(context, overline.toUpperCase(), textStyles.overline, HEADING_INDENT),
    ...createTextBlocks(context, title, textStyles.heading, HEADING_INDENT),
  ];
  const barHeight = getTotalHeight(headingBlocks) - 4;
  const bar = drawRect({ y: 2, width: 4, height: barHeight, radius: 2, fill: printColors.accent });
  const reminder = t('reportDocument.continued', {
    section: overline,
    title: truncateText(title, textStyles.strongCaption, page.contentWidth / 2, measureText),
  });
  const reminderBlock = { height: 18, svg: drawText(reminder, textStyles.strongCaption) };
  const sectionHeight = getTotalHeight([...headingBlocks, ...blocks]);
  const barBlock = { height: 0, svg: bar, spaceBefore: SECTION_SPACING, sectionHeight };
  return [
    ...keepWithNext([barBlock, ...headingBlocks]),
    ...addContinuation([reminderBlock], blocks),
  ];
}
