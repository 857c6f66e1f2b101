import { strToU8 } from 'fflate';
import {
  createLayer,
  createMemoryFile,
  createMeshPrim,
  createTorus,
  createUsdz,
} from '../../../test/createUsdz';
import { readPreviewParts } from './readPreviewParts';
import { MAX_LAYERS_BYTE_SIZE } from './readUsdzLayers';

const TRIANGLE = {
  points: [
    [0, 0, 0],
    [1, 0, 0],
    [0, 2, 0],
  ],
  faces: [[0, 1, 2]],
};

const TEXTURED_MATERIAL = `def Material "Leather"
{
    token outputs:surface.connect = </Leather/Surface.outputs:surface>
    def Shader "Surface"
    {
        uniform token info:id = "UsdPreviewSurface"
        color3f inputs:diffuseColor.connect = </Leather/Texture.outputs:rgb>
    }
    def Shader "Texture"
    {
        uniform token info:id = "UsdUVTexture"
        asset inputs:file = @leather.png@
    }
}
`;

const readPackage = (entries, maxTriangleCount = 1000) =>
  readPreviewParts(createMemoryFile(createUsdz(entries)), maxTriangleCount);

const readPrims = (prims, maxTriangleCount) =>
  readPackage({ 'a.usda': createLayer(prims) }, maxTriangleCount);

const getAxisValues = (values, axis) => values.filter((value, index) => index % 3 === axis);

const getMaximum = ({ positions }, axis) => Math.max(...getAxisValues(positions, axis));

/** Positive for a closed mesh whose triangles are counter-clockwise from outside. */
function getSignedVolume({ positions, indices }) {
  let volume = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const [a, b, c] = [0, 1, 2].map(corner => positions.subarray(indices[offset + corner] * 3));
    volume +=
      a[0] * (b[1] * c[2] - b[2] * c[1]) -
      a[1] * (b[0] * c[2] - b[2] * c[0]) +
      a[2] * (b[0] * c[1] - b[1] * c[0]);
  }
  return volume / 6;
}

const TORUS_VOLUME = 2 * Math.PI ** 2 * 0.4 ** 2;

test('a model within the budget keeps every triangle', async () => {
  const [part] = await readPrims(createMeshPrim(createTorus(20)), 800);
  expect(part.indices).toHaveLength(800 * 3);
});

describe('a model over the budget', () => {
  const readDenseTorus = async () => (await readPrims(createMeshPrim(createTorus(100)), 4000))[0];

  test('uses most of the budget and no more', async () => {
    const triangleCount = (await readDenseTorus()).indices.length / 3;
    expect(triangleCount).toBeGreaterThan(3000);
    expect(triangleCount).toBeLessThanOrEqual(4000);
  });

  test('keeps its volume within 3%', async () => {
    const volume = getSignedVolume(await readDenseTorus());
    expect(Math.abs(volume / TORUS_VOLUME - 1)).toBeLessThan(0.03);
  });
});

test('a large triangle is split within the budget', async () => {
  const [part] = await readPrims(createMeshPrim(TRIANGLE), 100);
  expect(part.indices).toHaveLength(64 * 3);
});

test('a mirrored mesh still faces outwards', async () => {
  const attributes = `float3 xformOp:scale = (-1, 1, 1)
    uniform token[] xformOpOrder = ["xformOp:scale"]`;
  const [part] = await readPrims(createMeshPrim({ ...createTorus(20), attributes }));
  expect(getSignedVolume(part)).toBeGreaterThan(0.9 * TORUS_VOLUME);
});

test('the two sides of a flat sheet keep opposite normals', async () => {
  const faces = [
    [0, 1, 2],
    [3, 5, 4],
  ];
  const points = [...TRIANGLE.points, ...TRIANGLE.points];
  const [part] = await readPrims(createMeshPrim({ points, faces }), 2);
  expect([...getAxisValues(part.normals, 2)]).toEqual([1, 1, 1, -1, -1, -1]);
});

test('a z-up model is turned y-up', async () => {
  const points = TRIANGLE.points.map(([x, y, z]) => [x, z, y]);
  const layer = createLayer(createMeshPrim({ ...TRIANGLE, points }), 'Z');
  const [part] = await readPackage({ 'a.usda': layer });
  expect(getMaximum(part, 1)).toBeCloseTo(2);
});

test('geometry in a referenced layer is included', async () => {
  const reference = 'def Xform "Root" (\n    prepend references = @./mesh.usda@</Mesh>\n)\n{\n}\n';
  const [part] = await readPackage({
    'a.usda': createLayer(reference),
    'mesh.usda': createLayer(createMeshPrim(TRIANGLE)),
  });
  expect(getMaximum(part, 1)).toBe(2);
});

describe('colours', () => {
  const createColoredPrim = (color, index) =>
    createMeshPrim({
      ...TRIANGLE,
      name: `Mesh${index}`,
      attributes: `color3f[] primvars:displayColor = [(${color.join(', ')})]`,
    });

  test('meshes of one colour become one part', async () => {
    const [red, blue] = [
      [1, 0, 0],
      [0, 0, 1],
    ];
    const parts = await readPrims([red, blue, red].map(createColoredPrim).join(''));
    expect(parts.map(part => part.color.map(Math.round))).toEqual([red, blue]);
  });

  test('300 colours fit the renderer’s 256 parts', async () => {
    const colors = Array.from({ length: 300 }, (value, index) => [index / 300, 0.5, 0.5]);
    const parts = await readPrims(colors.map(createColoredPrim).join(''));
    expect(parts.length).toBeLessThanOrEqual(256);
  });

  test('a textured mesh is drawn in clay without loading the image', async () => {
    const prim = createMeshPrim({ ...TRIANGLE, attributes: 'rel material:binding = </Leather>' });
    const [part] = await readPackage({
      'a.usda': createLayer(TEXTURED_MATERIAL + prim),
      'leather.png': new Uint8Array(10),
    });
    expect(part.color).toEqual([0.76, 0.66, 0.56]);
  });
});

test.each([
  ['no mesh', { 'a.usda': createLayer('def Xform "Root"\n{\n}\n') }, 'modelUnsupported'],
  ['an unreadable binary layer', { 'a.usdc': strToU8('PXR-USDC\0\0') }, 'modelUnsupported'],
  ['very large layers', { 'a.usdc': new Uint8Array(MAX_LAYERS_BYTE_SIZE + 1) }, 'modelTooDetailed'],
])('a package with %s cannot be previewed', async (caseName, entries, expectedCode) => {
  await expect(readPackage(entries)).rejects.toMatchObject({ code: expectedCode });
});
