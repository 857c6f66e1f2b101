import { zipSync } from 'fflate';
import { Cache, LoadingManager, SRGBColorSpace } from 'three';
import { USDLoader } from 'three/addons/loaders/USDLoader.js';
import { AppError } from '../AppError';

/** References can repeat one layer many times, so its byte size does not bound this count. */
const MAX_SOURCE_TRIANGLE_COUNT = 400_000;
const PLACEHOLDER_TEXTURE_URL = 'placeholder';
/** A clay tone, in sRGB, for surfaces whose colour is in a texture. */
const TEXTURED_SURFACE_COLOR = [0.76, 0.66, 0.56];

/**
 * The loader would fetch each texture into an `<img>` element, which React Native lacks. Resolving
 * every texture URL to one cached entry means that it requests nothing.
 */
function createGeometryLoader() {
  Cache.enabled = true;
  Cache.add(`image:${PLACEHOLDER_TEXTURE_URL}`, { complete: true });
  return new USDLoader(new LoadingManager().setURLModifier(() => PLACEHOLDER_TEXTURE_URL));
}

function getColor(material) {
  if (material.map) {
    return TEXTURED_SURFACE_COLOR;
  }
  const { r, g, b } = material.color.getRGB({}, SRGBColorSpace);
  return [r, g, b];
}

const getCornerCount = ({ geometry }) => (geometry.index ?? geometry.attributes.position).count;

/** Returns one surface for each material of `mesh`. */
function getSurfaces(mesh) {
  const geometry = mesh.geometry.index ? mesh.geometry.toNonIndexed() : mesh.geometry.clone();
  if (!geometry.hasAttribute('normal')) {
    geometry.computeVertexNormals();
  }
  geometry.applyMatrix4(mesh.matrixWorld);
  const { position, normal } = geometry.attributes;
  const ranges = Array.isArray(mesh.material)
    ? geometry.groups.map(group => ({ ...group, material: mesh.material[group.materialIndex] }))
    : [{ start: 0, count: position.count, material: mesh.material }];
  return ranges.map(({ start, count, material }) => ({
    positions: position.array.subarray(start * 3, (start + count) * 3),
    normals: normal.array.subarray(start * 3, (start + count) * 3),
    color: getColor(material),
  }));
}

/**
 * Parses the result of `readUsdzLayers` into surfaces of `{positions, normals, color}`: unindexed
 * triangles in world space, y up.
 */
export function parseUsdSurfaces(layers) {
  const scene = createGeometryLoader().parse(zipSync(layers, { level: 0 }).buffer);
  scene.updateMatrixWorld(true);
  const meshes = scene
    .getObjectsByProperty('isMesh', true)
    .filter(mesh => mesh.geometry.hasAttribute('position'));
  const cornerCount = meshes.reduce((total, mesh) => total + getCornerCount(mesh), 0);
  if (cornerCount > MAX_SOURCE_TRIANGLE_COUNT * 3) {
    throw new AppError('modelTooDetailed');
  }
  return meshes.flatMap(getSurfaces);
}
