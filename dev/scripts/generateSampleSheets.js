// Draws the sample practice's photos. They are stored as base64 in JSON, which the preview and Node
// import alike, so that seeding draws nothing.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { loadCanvasKit } from '../node/loadCanvasKit';
import { getPhotoId, getVisitId } from '../sampleData/buildPracticeRecords';
import { drawSheet } from '../sampleData/drawSheet';
import { SAMPLE_PRACTICE } from '../sampleData/samplePractice';

const FONT_PATH =
  require.resolve('@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf');
const OUTPUT_PATH = path.join(__dirname, '../sampleData/sheetImages.json');

async function generateSampleSheets() {
  const canvasKit = await loadCanvasKit();
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(readFileSync(FONT_PATH));
  const imagesByPhotoId = {};
  for (const horse of SAMPLE_PRACTICE.horses) {
    for (const visit of horse.visits ?? []) {
      const caption = `${horse.name}  ${visit.visitDate.split('-').reverse().join('/')}`;
      visit.sheets?.forEach((sheet, sheetIndex) => {
        const bytes = drawSheet({ canvasKit, typeface }, sheet, caption);
        imagesByPhotoId[getPhotoId(getVisitId(horse, visit), sheetIndex)] =
          Buffer.from(bytes).toString('base64');
      });
    }
  }
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(imagesByPhotoId, null, 2)}\n`);
}

generateSampleSheets();
