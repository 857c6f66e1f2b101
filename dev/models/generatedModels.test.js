import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Box3, BufferAttribute, BufferGeometry, Mesh, Raycaster, Vector3 } from 'three';
import { USDLoader } from 'three/examples/jsm/loaders/USDLoader.js';
import { acceleratedRaycast, MeshBVH } from 'three-mesh-bvh';
import { createMesh, MAX_TRIANGLE_COUNT } from '../../src/domain/mesh/createMesh';
import { createView } from '../../src/domain/mesh/createView';
import { decodeMesh } from '../../src/domain/mesh/decodeMesh';
import { DEFAULT_ORBIT } from '../../src/domain/mesh/orbit';
import { pickPartIndex } from '../../src/domain/mesh/pickPartIndex';
import { SADDLE_PART_IDS } from '../../src/domain/mesh/saddleParts';
import { buildMeshFrame, VIEWPORT } from '../../test/meshFixtures';

const NAMES = ['horse', 'saddle', 'saddledHorse'];

const readAsset = fileName =>
  readFileSync(path.join(__dirname, '../../src/assets/models', fileName));
const readMesh = name => decodeMesh(JSON.parse(readAsset(`${name}.json`)));

function createRayTargets(parts) {
  return parts.map(part => {
    const geometry = new BufferGeometry()
      .setAttribute('position', new BufferAttribute(part.positions, 3))
      .setIndex(new BufferAttribute(part.indices, 1));
    geometry.boundsTree = new MeshBVH(geometry, { indirect: true });
    return Object.assign(new Mesh(geometry), { raycast: acceleratedRaycast, userData: part });
  });
}

function castRay(targets, origin, direction) {
  const raycaster = new Raycaster(new Vector3(...origin), new Vector3(...direction).normalize());
  return raycaster.intersectObjects(targets)[0];
}

/** Returns the share of sampled pixels at which the painted part is not the nearest part. */
function measureSortErrorRate(mesh, orbit) {
  const view = createView(mesh, { ...DEFAULT_ORBIT, ...orbit }, 0, VIEWPORT);
  const frame = buildMeshFrame(mesh, orbit);
  const targets = createRayTargets(mesh.parts);
  const coordinates = Array.from({ length: 20 }, (_, index) => 105 + index * 10);
  const points = coordinates.flatMap(x => coordinates.map(y => ({ x, y })));
  const errors = points.filter(({ x, y }) => {
    const direction = view.back.map(
      (back, axis) =>
        (x - view.originX) * view.right[axis] -
        (y - view.originY) * view.up[axis] -
        view.focalLength * back,
    );
    const nearestPart = castRay(targets, view.eye, direction)?.object.userData;
    return mesh.parts[pickPartIndex(frame, { x, y })]?.id !== nearestPart?.id;
  });
  return errors.length / points.length;
}

describe.each(NAMES)('%s', name => {
  const mesh = readMesh(name);

  test('is detailed and within the triangle budget', () => {
    expect(mesh.triangleCount).toBeGreaterThanOrEqual(5000);
    expect(mesh.triangleCount).toBeLessThanOrEqual(MAX_TRIANGLE_COUNT);
  });

  test.each([
    [0, { width: 390, height: 440 }],
    [1, { width: 390, height: 440 }],
    [0, { width: 320, height: 200 }],
    [1, { width: 320, height: 200 }],
  ])('at explode %d fits the viewport %j', (explode, viewport) => {
    const { positions } = buildMeshFrame(mesh, { ...DEFAULT_ORBIT, explode, viewport });
    const isOutside = ({ x, y }) => x < 0 || x > viewport.width || y < 0 || y > viewport.height;
    expect(positions.filter(isOutside)).toEqual([]);
  });

  test('has a USDZ file of the same size in metres', () => {
    const { buffer } = Uint8Array.from(readAsset(`${name}.usdz`));
    const size = new Box3().setFromObject(new USDLoader().parse(buffer)).getSize(new Vector3());
    expect(size.toArray()).toEqual(mesh.extent.halfSize.map(half => expect.closeTo(2 * half, 1)));
  });
});

describe.each([
  ['saddle', 1],
  ['saddledHorse', 3],
])('the saddle of %s', (name, zoom) => {
  const mesh = readMesh(name);

  test('has exactly the nine named parts', () => {
    const ids = mesh.parts.map(part => part.id).filter(id => id !== null);
    expect(new Set(ids)).toEqual(new Set(SADDLE_PART_IDS));
  });

  test.each([-1.1, -0.45, 0.8, 2.6])('is painted in depth order at yaw %d', yaw => {
    expect(measureSortErrorRate(mesh, { yaw, pitch: 0.25, zoom })).toBeLessThanOrEqual(0.01);
  });
});

describe('real size and position', () => {
  const { parts } = readMesh('saddledHorse');
  const horseTargets = createRayTargets(parts.filter(part => part.id === null));
  const getToplineY = x => castRay(horseTargets, [x, 3, 0.001], [0, -1, 0]).point.y;
  const getExtent = (...ids) => createMesh(parts.filter(part => ids.includes(part.id))).extent;

  test('the horse stands about 16 hands at the withers', () => {
    expect(getToplineY(0)).toBeCloseTo(1.63, 1);
  });

  test('the saddle is about 48 cm long from pommel to cantle', () => {
    expect(2 * getExtent('pommel', 'cantle').halfSize[0]).toBeCloseTo(0.48, 1);
  });

  test('the pommel clears the withers by more than 2 cm', () => {
    const [pommelX] = getExtent('pommel').center;
    const pommelTargets = createRayTargets(parts.filter(part => part.id === 'pommel'));
    const hit = castRay(pommelTargets, [pommelX, getToplineY(pommelX), 0.001], [0, 1, 0]);
    expect(hit.distance).toBeGreaterThan(0.02);
  });
});
