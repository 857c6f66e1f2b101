import { buildMeshFrame, buildSquarePart, FRONT_ORBIT, VIEWPORT } from '../../../test/meshFixtures';
import { buildFrame, PART_STRIDE } from './buildFrame';
import { createMesh } from './createMesh';
import { createScene } from './createScene';
import { createView } from './createView';

const getPartOrder = ({ indices, lightings }) => [
  ...new Set(indices.map(index => Math.floor(lightings[index].x / PART_STRIDE))),
];

const getWidth = ({ positions }) =>
  Math.max(...positions.map(({ x }) => x)) - Math.min(...positions.map(({ x }) => x));

test('orders triangles from back to front', () => {
  const mesh = createMesh([buildSquarePart(0), buildSquarePart(0.5), buildSquarePart(-0.5)]);
  expect(getPartOrder(buildMeshFrame(mesh))).toEqual([2, 0, 1]);
});

test('omits back faces and their vertices', () => {
  const frame = buildMeshFrame(createMesh([buildSquarePart(0)]), { yaw: Math.PI });
  expect(frame).toEqual({ positions: [], lightings: [], indices: [] });
});

test('emits a shared vertex once', () => {
  expect(buildMeshFrame(createMesh([buildSquarePart(0)])).positions).toHaveLength(4);
});

test('maps +x to the right of the screen and +y to its top', () => {
  const [bottomLeft, , topRight] = buildMeshFrame(createMesh([buildSquarePart(0)])).positions;
  expect(topRight.x).toBeGreaterThan(bottomLeft.x);
  expect(topRight.y).toBeLessThan(bottomLeft.y);
});

test('draws a part with a sort offset over a slightly nearer one', () => {
  const mesh = createMesh([buildSquarePart(0, { sortOffset: [0, 0, 0.1] }), buildSquarePart(0.05)]);
  expect(getPartOrder(buildMeshFrame(mesh))).toEqual([1, 0]);
});

test('sorts exploded parts at their exploded positions', () => {
  const mesh = createMesh([buildSquarePart(0, { explodeOffset: [0, 0, 1] }), buildSquarePart(0.5)]);
  expect(getPartOrder(buildMeshFrame(mesh, { explode: 1 }))).toEqual([1, 0]);
});

test('doubles the image at zoom 2', () => {
  const mesh = createMesh([buildSquarePart(0)]);
  expect(getWidth(buildMeshFrame(mesh, { zoom: 2 }))).toBeCloseTo(
    2 * getWidth(buildMeshFrame(mesh)),
  );
});

test('draws a mesh in millimetres at the same size as one in metres', () => {
  const part = buildSquarePart(0);
  const scaledPart = { ...part, positions: part.positions.map(component => component * 1000) };
  expect(getWidth(buildMeshFrame(createMesh([scaledPart])))).toBeCloseTo(
    getWidth(buildMeshFrame(createMesh([part]))),
  );
});

test('lights a shaded vertex less', () => {
  const mesh = createMesh([buildSquarePart(0, { shades: Float32Array.of(0.5, 1, 1, 1) })]);
  const [shaded, unshaded] = buildMeshFrame(mesh).lightings;
  expect(shaded.x).toBeLessThan(unshaded.x);
});

test('keeps nothing from the previous frame of a scene', () => {
  const mesh = createMesh([buildSquarePart(0)]);
  const scene = createScene(mesh);
  buildFrame(scene, createView(mesh, FRONT_ORBIT, 0, VIEWPORT));
  const backView = createView(mesh, { ...FRONT_ORBIT, yaw: Math.PI }, 0, VIEWPORT);
  expect(buildFrame(scene, backView).positions).toEqual([]);
});
