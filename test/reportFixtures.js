import { writeFileSync } from 'node:fs';
import { getAbsolutePath } from '../src/data/media/mediaPaths';
import { selectReportContent } from '../src/domain/report/selectReportContent';
import { addPhoto } from './addRecords';
import {
  buildComparison,
  buildHorse,
  buildPoints,
  buildReport,
  buildTracing,
  buildVisit,
} from './builders';
import { createMarkedJpeg } from './createMarkedJpeg';

/** A visit as `repositories.visits.get` returns it. */
export const buildFullVisit = overrides =>
  buildVisit({ measurements: [], adjustments: [], photos: [], tracings: [], ...overrides });

export const buildDatedTracing = overrides =>
  buildTracing({ visitDate: '2026-07-12', method: 'flexicurve', ...overrides });

/** A comparison as `repositories.comparisons.get` returns it, with a gap of 10 mm. */
export function buildFullComparison(overrides, comparedOverrides) {
  const compared = { visitDate: '2027-01-08', points: buildPoints(20), ...comparedOverrides };
  const tracings = [buildDatedTracing(), buildDatedTracing(compared)];
  return buildComparison({ tracings, isTracingEdited: false, ...overrides });
}

export function buildReportContent({ report, horse, ...records } = {}) {
  return selectReportContent({
    report: buildReport(report),
    horse: buildHorse({ clientName: 'Harriet Cole', ...horse }),
    fitterProfile: null,
    visits: [buildFullVisit()],
    comparisons: [],
    ...records,
  });
}

/** Adds a photo record to the visit, with `bytes` as its file. */
export async function addPhotoFile(
  { repositories, fileSystem },
  visitId,
  bytes = createMarkedJpeg(),
) {
  const photo = await addPhoto(repositories, { visitId });
  writeFileSync(getAbsolutePath(fileSystem, photo.filePath), bytes);
  return photo;
}

/** Returns `word1 word2 ...` up to `length` characters, so that a lost word can be detected. */
export function buildNumberedText(length) {
  const words = Array.from({ length: length / 5 }, (_, index) => `word${index + 1}`);
  return words.join(' ').slice(0, length).trim();
}
