const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const ANCHORS = { left: 'start', center: 'middle', right: 'end' };
// Half of Inter's cap height in em: the distance from a line's middle to its baseline.
const BASELINE_OFFSET_EM = 0.36;

export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, character => ENTITIES[character]);
}

const formatNumber = value => Math.round(value * 100) / 100;

/** Attribute values must be numbers or strings that the app made. User text goes to `drawText`. */
export function drawElement(tagName, attributes, content = '') {
  let markup = `<${tagName}`;
  for (const name in attributes) {
    const value = attributes[name];
    if (value !== undefined) {
      markup += ` ${name}="${typeof value === 'number' ? formatNumber(value) : value}"`;
    }
  }
  return `${markup}>${content}</${tagName}>`;
}

/** Draws one line of text whose line box has its top at `y`. `align` says which end `x` is. */
export function drawText(text, style, { x = 0, y = 0, align = 'left' } = {}) {
  const attributes = {
    class: style.name,
    x,
    y: y + style.lineHeight / 2 + style.size * BASELINE_OFFSET_EM,
    'text-anchor': align === 'left' ? undefined : ANCHORS[align],
  };
  return drawElement('text', attributes, escapeHtml(text));
}

export function drawRect({ x = 0, y = 0, width, height, radius, fill }) {
  return drawElement('rect', { x, y, width, height, rx: radius, fill });
}

export function drawStroke(path, { color, width, dash }) {
  return drawElement('path', {
    d: path,
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    'stroke-dasharray': dash,
    'stroke-linejoin': 'round',
  });
}

export function drawGroup(x, y, content) {
  const transform = `translate(${formatNumber(x)} ${formatNumber(y)})`;
  return drawElement('g', { transform }, content);
}
