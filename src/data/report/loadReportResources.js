import { REPORT_FONTS } from '../../domain/report/textStyles';
import { i18n } from '../../i18n';
import { formatDate, formatLocation, joinDetails } from '../../i18n/format';
import { createTextMeasurer } from './createTextMeasurer';

const resourcesByService = new WeakMap();

/**
 * Resolves to `{fonts, textFunctions}`, as `buildReportHtml` and `planReport` take them. The fonts
 * are read and registered with Skia once per `pdf` service.
 */
export async function loadReportResources({ pdf, fileSystem }, skia) {
  if (!resourcesByService.has(pdf)) {
    const fonts = {};
    const fontBytes = {};
    for (const family of REPORT_FONTS) {
      fonts[family] = await pdf.readFontBase64(family);
      fontBytes[family] = fileSystem.decodeBase64(fonts[family]);
    }
    const measureText = createTextMeasurer(skia, fontBytes);
    const textFunctions = { t: i18n.t, formatDate, formatLocation, joinDetails, measureText };
    resourcesByService.set(pdf, { fonts, textFunctions });
  }
  return resourcesByService.get(pdf);
}
