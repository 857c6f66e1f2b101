import { buildSquarePart } from '../../../test/meshFixtures';
import { createMesh } from './createMesh';
import { createPalette } from './createPalette';

const { parts } = createMesh([
  buildSquarePart(0, { id: 'seat' }),
  buildSquarePart(0, { id: 'flaps' }),
  buildSquarePart(0),
]);

function readPalette(options) {
  const pixels = createPalette(parts, {
    selectedPartId: null,
    translucentPartIds: [],
    highlightColor: [0, 1, 0],
    ...options,
  });
  return {
    highlights: parts.map((_, index) => pixels[index * 4 + 1] === 255),
    translucencies: parts.map((_, index) => pixels[(parts.length + index) * 4 + 2] < 255),
  };
}

test('highlights only the selected part', () => {
  expect(readPalette({ selectedPartId: 'flaps' }).highlights).toEqual([false, true, false]);
});

test('does not highlight a part without an id when nothing is selected', () => {
  expect(readPalette({}).highlights).toEqual([false, false, false]);
});

test('keeps the selected part opaque among translucent parts', () => {
  const palette = readPalette({ selectedPartId: 'seat', translucentPartIds: ['seat', 'flaps'] });
  expect(palette.translucencies).toEqual([false, true, false]);
});
