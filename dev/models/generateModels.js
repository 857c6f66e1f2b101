// Writes the illustrations in src/assets/models: meshes for the Skia viewer and USDZ files for AR.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { MeshoptSimplifier } from 'meshoptimizer';
import { MAX_TRIANGLE_COUNT } from '../../src/domain/mesh/createMesh';
import { encodeMesh } from './encodeMesh';
import { bakeOcclusion } from './geometry/bakeOcclusion';
import { createHorse, simplifyHorse } from './horse/createHorse';
import { assembleSaddle, createSaddleSurfaces, mountSaddle } from './saddle/createSaddle';
import { writeUsdz } from './writeUsdz';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/models');
const HORSE_TRIANGLE_COUNT = 10000;
/** The saddle's level of detail when it shares the triangle budget with the horse. */
const MOUNTED_SADDLE_DETAIL = 0.54;
const SADDLE_FOCUS = [0.25, 1.48, 0];
const HORSE_OCCLUSION = { range: 0.4, strength: 0.9 };
/** Weak, because the explode slider uncovers the surfaces that it darkens. */
const SADDLE_OCCLUSION = { range: 0.06, strength: 0.45 };
const NARROW_PART_IDS = ['stirrups', 'billets', 'kneeRolls'];

const countTriangles = parts => parts.reduce((count, part) => count + part.triangles.length, 0);

function writeMesh(name, parts) {
  const json = JSON.stringify(encodeMesh({ parts, focus: SADDLE_FOCUS }));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), `${json}\n`);
  console.log(`${name}.json: ${countTriangles(parts)} triangles, ${json.length} bytes`);
}

function bakeSaddleOcclusion(parts) {
  // The flaps have too few vertices to hold the shadow of a narrow part.
  const occluders = parts.filter(part => !NARROW_PART_IDS.includes(part.id));
  return bakeOcclusion(parts, { ...SADDLE_OCCLUSION, occluders });
}

function createSaddledHorse(horse, saddleSurfaces) {
  const saddleParts = mountSaddle(assembleSaddle(saddleSurfaces, MOUNTED_SADDLE_DETAIL));
  const horseParts = simplifyHorse(horse, MAX_TRIANGLE_COUNT - countTriangles(saddleParts));
  return [...bakeOcclusion(horseParts, HORSE_OCCLUSION), ...bakeSaddleOcclusion(saddleParts)];
}

async function generateModels() {
  await MeshoptSimplifier.ready;
  const detailedHorse = createHorse();
  const horse = simplifyHorse(detailedHorse, HORSE_TRIANGLE_COUNT);
  const saddleSurfaces = createSaddleSurfaces();
  const saddle = assembleSaddle(saddleSurfaces, 1);

  writeMesh('horse', bakeOcclusion(horse, HORSE_OCCLUSION));
  writeMesh('saddle', bakeSaddleOcclusion(saddle));
  writeMesh('saddledHorse', createSaddledHorse(detailedHorse, saddleSurfaces));

  await writeUsdz(path.join(OUTPUT_DIRECTORY, 'horse.usdz'), horse);
  await writeUsdz(path.join(OUTPUT_DIRECTORY, 'saddle.usdz'), saddle);
  await writeUsdz(path.join(OUTPUT_DIRECTORY, 'saddledHorse.usdz'), [
    ...horse,
    ...mountSaddle(saddle),
  ]);
}

generateModels();
