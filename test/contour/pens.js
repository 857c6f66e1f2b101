const INK_COLORS = [
  [20, 20, 25],
  [25, 45, 140],
  [175, 35, 40],
  [20, 105, 60],
];
const GRAPHITE = [60, 60, 66];

const PEN_TYPES = {
  marker: { colors: INK_COLORS, widthRange: [3, 8], opacityRange: [0.85, 1] },
  broadMarker: { colors: INK_COLORS, widthRange: [9, 18], opacityRange: [0.8, 1] },
  ballpoint: { colors: INK_COLORS, widthRange: [1.1, 2.4], opacityRange: [0.6, 0.9] },
  pencil: { colors: [GRAPHITE], widthRange: [1.2, 2.8], opacityRange: [0.4, 0.75] },
  faintPencil: { colors: [GRAPHITE], widthRange: [1.1, 2.2], opacityRange: [0.16, 0.3] },
};

/** Returns a pen of one of `typeNames`, for `drawStroke`. */
export function createPen(random, typeNames = ['marker', 'ballpoint', 'pencil']) {
  const { colors, widthRange, opacityRange } = PEN_TYPES[random.getElement(typeNames)];
  return {
    color: random.getElement(colors),
    lineWidth: random.getNumber(...widthRange),
    opacity: random.getNumber(...opacityRange),
  };
}
