import { buildMeshFrame, buildSquarePart, FRONT_ORBIT, VIEWPORT } from '../../../test/meshFixtures';
import { createMesh } from './createMesh';
import { createView, getGroundMatrix } from './createView';

test('the ground matrix maps a corner of the unit square onto the projected corner of the mesh', () => {
  const mesh = createMesh([buildSquarePart(1), buildSquarePart(-1)]);
  const orbit = { ...FRONT_ORBIT, yaw: 0.4, pitch: 0.3 };
  const matrix = getGroundMatrix(createView(mesh, orbit, 0, VIEWPORT), mesh.extent);
  const [x, y, w] = [0, 3, 6].map(row => matrix[row] + matrix[row + 1] + matrix[row + 2]);
  const nearBottomRight = buildMeshFrame(mesh, orbit).positions[1];
  expect(nearBottomRight).toEqual({ x: expect.closeTo(x / w), y: expect.closeTo(y / w) });
});

test('zooming moves the target towards the focus of the mesh', () => {
  const mesh = createMesh([buildSquarePart(0)], { focus: [1, 0, 0] });
  const getEyeX = zoom => createView(mesh, { ...FRONT_ORBIT, zoom }, 0, VIEWPORT).eye[0];
  expect([getEyeX(1), getEyeX(5)]).toEqual([0, expect.closeTo(1, 1)]);
});
