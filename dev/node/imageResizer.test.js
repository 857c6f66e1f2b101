import fs from 'node:fs/promises';
import {
  createMarkedJpeg,
  findBlackQuadrants,
  UPRIGHT_QUADRANTS,
} from '../../test/createMarkedJpeg';
import { createNodeServices } from './createNodeServices';

let services;
beforeEach(() => {
  services = createNodeServices();
});
afterEach(() => services.dispose());

async function resizeBytes(sourceBytes, options) {
  const sourcePath = `${services.fileSystem.cacheDirectory}/source.jpg`;
  const outputPath = `${services.fileSystem.cacheDirectory}/output.jpg`;
  await fs.writeFile(sourcePath, sourceBytes);
  const size = await services.imageResizer.resizeImage({
    sourcePath,
    outputPath,
    maxSidePx: 32,
    quality: 90,
    ...options,
  });
  return { size, blackQuadrants: findBlackQuadrants(await fs.readFile(outputPath)) };
}

test.each(UPRIGHT_QUADRANTS)('applies EXIF orientation %i', async (orientation, quadrant) => {
  const { blackQuadrants } = await resizeBytes(createMarkedJpeg({ orientation }));
  expect(blackQuadrants).toEqual([quadrant]);
});

test('reports upright sizes for a photo stored rotated', async () => {
  const { size } = await resizeBytes(createMarkedJpeg({ orientation: 6 }));
  expect(size).toEqual({ widthPx: 16, heightPx: 32, sourceWidthPx: 32, sourceHeightPx: 64 });
});

test('rejects a file that is not an image', async () => {
  await expect(resizeBytes('text')).rejects.toMatchObject({ code: 'photoUndecodable' });
});
