/** Marks drawn over a photo, which is usually pale paper, in either theme. */
export const photoColors = {
  contour: '#19C985',
  contourEdge: '#08734F',
  selection: '#19C98559',
  contourFill: '#19C98559',
  scaleFill: '#D97C0033',
  axisFill: '#2B59E033',
  blankSheet: '#E4E2DA',
  marker: '#FFFFFF',
  shade: '#0D0F1280',
  scale: '#D97C00',
  axis: '#2B59E0',
  backtrack: '#F0342A',
  eraser: '#F0342A59',
};
