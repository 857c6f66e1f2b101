export const PALETTE_ROW_COUNT = 2;
const TRANSLUCENT_OPACITY = 0.3;

/**
 * Returns opaque RGBA pixels with one column per part. Row 0 holds its colour and row 1 its gloss,
 * metalness and opacity. The selected part takes `highlightColor` and is never translucent.
 */
export function createPalette(parts, { selectedPartId, translucentPartIds, highlightColor }) {
  const isSelected = part => part.id !== null && part.id === selectedPartId;
  const colors = parts.map(part => (isSelected(part) ? highlightColor : part.color));
  const finishes = parts.map(part => [
    part.gloss,
    part.metalness,
    translucentPartIds.includes(part.id) && !isSelected(part) ? TRANSLUCENT_OPACITY : 1,
  ]);
  const channels = [...colors, ...finishes].flatMap(pixel => [pixel[0], pixel[1], pixel[2], 1]);
  return Uint8Array.from(channels, channel => Math.round(channel * 255));
}
