import { decodeMesh } from '../../src/domain/mesh/decodeMesh';
import { encodeMesh } from './encodeMesh';

test('decodeMesh restores an encoded part', () => {
  const vertices = [
    { position: [-1.2345, 0, 0.5], normal: [0, -1, 0], shade: 0.2 },
    { position: [1, 2.1, 0], normal: [1, 0, 0] },
    { position: [0, 1, 0], normal: [0, 0, 1] },
  ];
  const encoded = encodeMesh({ parts: [{ id: 'seat', vertices, triangles: [[0, 2, 1]] }] });

  expect(decodeMesh(JSON.parse(JSON.stringify(encoded))).parts[0]).toMatchObject({
    id: 'seat',
    positions: Float32Array.of(-1.2345, 0, 0.5, 1, 2.1, 0, 0, 1, 0),
    normals: Float32Array.of(0, -1, 0, 1, 0, 0, 0, 0, 1),
    shades: Float32Array.of(0.2, 1, 1),
    indices: Uint16Array.of(0, 2, 1),
  });
});
