import { buildFrame } from '../src/domain/mesh/buildFrame';
import { createScene } from '../src/domain/mesh/createScene';
import { createView } from '../src/domain/mesh/createView';

export const VIEWPORT = { width: 400, height: 400 };
export const VIEWPORT_CENTER = { x: 200, y: 200 };
export const FRONT_ORBIT = { yaw: 0, pitch: 0, zoom: 1, panX: 0, panY: 0 };

/** Returns a part that is a 2 m square at depth `z`, facing +z. */
export function buildSquarePart(z, overrides) {
  return {
    positions: Float32Array.of(-1, -1, z, 1, -1, z, 1, 1, z, -1, 1, z),
    normals: Float32Array.of(0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 1),
    indices: Uint16Array.of(0, 1, 2, 0, 2, 3),
    color: [1, 0, 0],
    ...overrides,
  };
}

export function buildMeshFrame(mesh, { explode = 0, viewport = VIEWPORT, ...orbit } = {}) {
  const view = createView(mesh, { ...FRONT_ORBIT, ...orbit }, explode, viewport);
  return buildFrame(createScene(mesh), view);
}
