import { AppError } from '../../domain/AppError';
import { buildReportHtml } from '../../domain/report/buildReportHtml';
import { getReportFileName } from '../../domain/report/getReportFileName';
import { planReport } from '../../domain/report/planReport';
import { throwIfAborted } from '../../domain/throwIfAborted';
import { createSharedDirectoryPath } from '../media/temporaryFiles';
import { embedPhotos } from './embedPhotos';
import { loadReportContent } from './loadReportContent';
import { loadReportResources } from './loadReportResources';

async function convertToPdf({ fileSystem, pdf }, html, { width, height }) {
  // The PDF is smaller than its HTML. iOS reports success even if it could not write the file.
  if ((await fileSystem.getFreeBytes()) < html.length) {
    throw new AppError('storageFull');
  }
  try {
    return await pdf.convertHtml({ html, width, height });
  } catch (error) {
    throw new AppError('reportConversionFailed', {}, error);
  }
}

async function writeReportPdf(services, reportId, { skia, signal, onProgress }) {
  const { fileSystem, repositories } = services;
  const content = await loadReportContent(repositories, reportId);
  const { visits, skippedPhotoCount } = await embedPhotos(services, content.visits, position => {
    throwIfAborted(signal);
    onProgress?.({ stage: 'photos', ...position });
  });

  onProgress?.({ stage: 'pages' });
  const { fonts, textFunctions } = await loadReportResources(services, skia);
  throwIfAborted(signal);
  const plan = planReport({ ...content, visits }, textFunctions);
  const converted = await convertToPdf(services, buildReportHtml(plan, fonts), plan.page);
  try {
    throwIfAborted(signal);
    const { pageCount } = converted;
    if (pageCount !== plan.pageSvgs.length) {
      throw new AppError('reportConversionFailed', { pageCount, expected: plan.pageSvgs.length });
    }
    const outputDirectory = createSharedDirectoryPath(fileSystem);
    const fileName = getReportFileName(textFunctions.t, content);
    const path = `${outputDirectory}/${fileName}`;
    await fileSystem.makeDirectory(outputDirectory);
    await fileSystem.moveFile(converted.path, path);
    return { path, fileName, pageCount, skippedPhotoCount };
  } finally {
    await fileSystem.deletePath(converted.path);
  }
}

/**
 * Writes the PDF of the saved report `reportId` to the cache, where it stays until the next launch,
 * and resolves to `{path, fileName, pageCount, skippedPhotoCount}`.
 * `options` holds the Skia API `skia` and, optionally, `signal` and `onProgress({stage, ...})`.
 */
export async function generateReportPdf(services, reportId, options) {
  try {
    return await writeReportPdf(services, reportId, options);
  } catch (error) {
    // The general message says that nothing was saved, but the Report record has been.
    throw error.code === 'storageFull' ? new AppError('reportStorageFull', {}, error) : error;
  }
}
