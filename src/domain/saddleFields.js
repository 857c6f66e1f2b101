/** The fields of a Visit that describe its saddle, in display order. */
export const SADDLE_FIELDS = ['saddleMake', 'saddleModel', 'saddleSize', 'treeWidth'];
