import { writeFileSync } from 'node:fs';
import {
  BufferGeometry,
  Color,
  Float32BufferAttribute,
  Mesh,
  MeshStandardMaterial,
  Scene,
  SRGBColorSpace,
} from 'three';
import { USDZExporter } from 'three/examples/jsm/exporters/USDZExporter.js';
import { splitSurface } from './geometry/surfaces';

/** AR Quick Look ignores vertex colours, so shades are approximated by one material per band. */
const SHADE_BAND_LIMITS = [0.1, 0.17, 0.26, 0.36, 0.47, 0.58, 0.69, 0.8, 0.9, Infinity];

function splitIntoShadeBands(part) {
  let remainder = part;
  const bands = SHADE_BAND_LIMITS.map(limit => {
    const { inside, outside } = splitSurface(remainder, vertex => (vertex.shade ?? 1) - limit);
    remainder = outside;
    return { ...part, ...inside };
  });
  return bands.filter(band => band.triangles.length > 0);
}

function createBandMesh({ id, vertices, triangles, color, gloss, metalness = 0 }, groundY) {
  const positions = vertices.flatMap(vertex => vertex.position);
  const normals = vertices.flatMap(vertex => vertex.normal);
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setIndex(triangles.flat())
    .translate(0, -groundY, 0);
  const meanShade = vertices.reduce((sum, { shade = 1 }) => sum + shade, 0) / vertices.length;
  const material = new MeshStandardMaterial({
    color: new Color().setRGB(...color, SRGBColorSpace).multiplyScalar(meanShade),
    roughness: 0.9 - 0.6 * gloss,
    metalness,
  });
  return Object.assign(new Mesh(geometry, material), { name: id ?? 'horse' });
}

/** Writes `parts` as a USDZ file in metres, with their lowest point on the ground. */
export async function writeUsdz(filePath, parts) {
  const groundY = Math.min(
    ...parts.flatMap(part => part.vertices.map(({ position }) => position[1])),
  );
  const meshes = parts.flatMap(splitIntoShadeBands).map(band => createBandMesh(band, groundY));
  const scene = new Scene().add(...meshes);
  writeFileSync(
    filePath,
    await new USDZExporter().parseAsync(scene, { quickLookCompatible: true }),
  );
}
