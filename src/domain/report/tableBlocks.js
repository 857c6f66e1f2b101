import { printColors } from '../../theme/printColors';
import { drawRect } from './svg';
import {
  addContinuation,
  addSpaceBefore,
  createCellBlocks,
  createRuleBlock,
  keepWithNext,
} from './textBlocks';
import { textStyles } from './textStyles';

const CELL_PADDING_X = 8;
const CELL_PADDING_Y = 5;

function positionColumns(columns, tableWidth) {
  const totalWeight = columns.reduce((total, column) => total + column.weight, 0);
  let left = 0;
  return columns.map(({ weight, align, style = textStyles.cell }) => {
    const width = (tableWidth * weight) / totalWeight;
    const column = { x: left + CELL_PADDING_X, width: width - 2 * CELL_PADDING_X, align, style };
    left += width;
    return column;
  });
}

function createLineBlocks(context, columns, { texts, style }) {
  const cells = columns.map((column, index) => ({
    ...column,
    text: texts[index],
    style: style ?? column.style,
  }));
  return addSpaceBefore(CELL_PADDING_Y, createCellBlocks(context, cells));
}

function createHeaderBlocks(context, columns, texts) {
  const lineBlocks = createLineBlocks(context, columns, { texts, style: textStyles.strongCaption });
  const height = lineBlocks.reduce((total, block) => total + block.height, 2 * CELL_PADDING_Y);
  const width = context.page.contentWidth;
  const background = drawRect({ width, height, radius: 5, fill: printColors.panel });
  return keepWithNext([
    { height: 0, svg: background },
    ...lineBlocks,
    { height: CELL_PADDING_Y, svg: '' },
  ]);
}

function createRowBlocks(context, columns, row) {
  const lineBlocks = createLineBlocks(context, columns, row);
  return [
    ...lineBlocks.slice(0, -1),
    ...keepWithNext(lineBlocks.slice(-1)),
    { ...createRuleBlock(context), spaceBefore: CELL_PADDING_Y, keepWithNext: row.keepWithNext },
  ];
}

/**
 * Lays out a full-width table whose header repeats on each page. A column is
 * `{header, weight, align?, style?}` and a row is `{texts, style?, keepWithNext?}`.
 */
export function createTableBlocks(context, columns, rows) {
  if (rows.length === 0) {
    return [];
  }
  const positionedColumns = positionColumns(columns, context.page.contentWidth);
  const headers = columns.map(column => column.header);
  const headerBlocks = createHeaderBlocks(context, positionedColumns, headers);
  const rowBlocks = rows.flatMap(row => createRowBlocks(context, positionedColumns, row));
  return [...headerBlocks, ...addContinuation(headerBlocks, rowBlocks)];
}
