import { AppError } from '../AppError';
import { parseUsdSurfaces } from './parseUsdSurfaces';
import { readUsdzLayers } from './readUsdzLayers';
import { simplifySurfaces } from './simplifySurfaces';
import { subdivideSurfaces } from './subdivideSurfaces';

function parseLayers(layers) {
  try {
    return parseUsdSurfaces(layers);
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('modelUnsupported', {}, error);
  }
}

/** Returns the geometry of a USDZ `file` as mesh parts of at most `maxTriangleCount` triangles. */
export async function readPreviewParts(file, maxTriangleCount) {
  const surfaces = parseLayers(await readUsdzLayers(file));
  const parts = simplifySurfaces(subdivideSurfaces(surfaces, maxTriangleCount), maxTriangleCount);
  if (parts.length === 0 || !parts.every(part => part.positions.every(Number.isFinite))) {
    throw new AppError('modelUnsupported');
  }
  return parts;
}
