import { buildMeshFrame, buildSquarePart, VIEWPORT_CENTER } from '../../../test/meshFixtures';
import { createMesh } from './createMesh';
import { pickPartIndex } from './pickPartIndex';

const frame = buildMeshFrame(
  createMesh([buildSquarePart(0), buildSquarePart(0.2), buildSquarePart(-0.2)]),
);

test('returns the nearest part under the point', () => {
  expect(pickPartIndex(frame, VIEWPORT_CENTER)).toBe(1);
});

test('returns null beside the mesh', () => {
  expect(pickPartIndex(frame, { x: 2, y: 2 })).toBeNull();
});
