export function getBounds(points) {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  return { minX, minY, maxX, maxY, width: maxX - minX, height: maxY - minY };
}

/**
 * Returns the uniform transform `{scale, offsetX, offsetY}` that centres `bounds` in the box, as
 * large as `padding` allows. Bounds without any extent get a scale of 1.
 */
export function fitBounds(bounds, { x = 0, y = 0, width, height, padding = 0 }) {
  const scaleX = bounds.width > 0 ? Math.max(width - 2 * padding, 1) / bounds.width : Infinity;
  const scaleY = bounds.height > 0 ? Math.max(height - 2 * padding, 1) / bounds.height : Infinity;
  const fittedScale = Math.min(scaleX, scaleY);
  const scale = Number.isFinite(fittedScale) ? fittedScale : 1;
  return {
    scale,
    offsetX: x + width / 2 - ((bounds.minX + bounds.maxX) / 2) * scale,
    offsetY: y + height / 2 - ((bounds.minY + bounds.maxY) / 2) * scale,
  };
}

export function applyTransform({ x, y }, { scale, offsetX, offsetY }) {
  return { x: x * scale + offsetX, y: y * scale + offsetY };
}
