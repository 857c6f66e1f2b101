// Writes the sample horse's full report through the app's own code.
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openStore } from '../../src/data/openStore';
import { generateReportPdf } from '../../src/data/report/generateReportPdf';
import { createId } from '../../src/domain/createId';
import { PAPER_SIZES } from '../../src/domain/validation/enums';
import { createNodeServices } from '../node/createNodeServices';
import { loadSkia } from '../node/loadSkia';
import { seedSamplePractice } from '../sampleData/seedSamplePractice';

const USAGE = `Usage: npm run report:sample -- [--paper ${PAPER_SIZES.join('|')}] --output FILE`;
const HORSE_ID = 'bramble';

function parseOptions() {
  const { values } = parseArgs({
    options: { paper: { type: 'string', default: 'A4' }, output: { type: 'string' } },
  });
  const paper = PAPER_SIZES.find(name => name.toLowerCase() === values.paper.toLowerCase());
  if (!paper) {
    throw new Error(`--paper must be ${PAPER_SIZES.join(' or ')}, but is "${values.paper}"`);
  }
  if (!values.output) {
    throw new Error('--output is required');
  }
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  return { paper, outputPath: path.resolve(process.env.INIT_CWD ?? '', values.output) };
}

async function saveFullReport(repositories, paper) {
  const visits = await repositories.visits.listTimeline(HORSE_ID);
  const comparisons = await repositories.comparisons.listByHorse(HORSE_ID);
  return repositories.reports.save({
    id: createId(),
    horseId: HORSE_ID,
    paper,
    visitIds: visits.map(visit => visit.id),
    comparisonIds: comparisons.map(comparison => comparison.id),
    includePhotos: true,
    includeNotes: true,
    includeAdjustments: true,
    includeTrueSizePages: true,
  });
}

async function writeSampleReport() {
  const { paper, outputPath } = parseOptions();
  const services = createNodeServices();
  try {
    await seedSamplePractice(services);
    const repositories = await openStore(services);
    const report = await saveFullReport(repositories, paper);
    const skia = await loadSkia();
    const file = await generateReportPdf({ ...services, repositories }, report.id, { skia });
    copyFileSync(file.path, outputPath);
    console.log(`Wrote ${file.pageCount} ${paper} pages to ${outputPath}`);
  } finally {
    services.dispose();
  }
}

writeSampleReport().catch(error => {
  console.error([error.message, error.cause?.message, USAGE].filter(Boolean).join('\n'));
  process.exitCode = 1;
});
