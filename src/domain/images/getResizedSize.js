/** Scales `width` x `height` down so that neither side exceeds `maxSidePx`. Never scales up. */
export function getResizedSize({ width, height }, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    widthPx: Math.max(1, Math.round(width * scale)),
    heightPx: Math.max(1, Math.round(height * scale)),
  };
}
