import { drawGroup } from './svg';
import { addSpaceBefore, createCellBlocks, keepWithNext } from './textBlocks';
import { textStyles } from './textStyles';

const COLUMN_GAP = 10;
const ROW_GAP = 12;
// Lets a typical visit fit on one page.
const MAX_FIGURE_HEIGHT = 165;

export const getColumnCount = figureCount => (figureCount <= 2 ? 2 : 3);

/** Returns the `{width, height}` of each figure in a grid of `columnCount` columns. */
export function getFigureSize({ page }, columnCount, aspectRatio) {
  const width = (page.contentWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;
  return { width, height: Math.min(Math.round(width / aspectRatio), MAX_FIGURE_HEIGHT) };
}

/** Lays out `figures` (`{svg, title, detail}`) of one size in a grid, each above its caption. */
export function createFigureBlocks(context, figures, { width, height }) {
  const columnCount = Math.round(context.page.contentWidth / width);
  const getX = columnIndex => columnIndex * (width + COLUMN_GAP);
  const rows = Array.from({ length: Math.ceil(figures.length / columnCount) }, (_, rowIndex) =>
    figures.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return rows.flatMap((row, rowIndex) => {
    const createCaptionBlocks = (fieldName, style) =>
      createCellBlocks(
        context,
        row.map((figure, index) => ({ text: figure[fieldName], style, x: getX(index), width })),
      );
    const svg = row.map((figure, index) => drawGroup(getX(index), 0, figure.svg)).join('');
    const blocks = [
      { height, svg, spaceBefore: rowIndex === 0 ? 0 : ROW_GAP },
      ...addSpaceBefore(4, createCaptionBlocks('title', textStyles.strongCaption)),
      ...createCaptionBlocks('detail', textStyles.caption),
    ];
    return [...keepWithNext(blocks.slice(0, -1)), ...blocks.slice(-1)];
  });
}
