import { formatMm, layoutContours } from '../../geometry';
import { SADDLE_FIELDS } from '../../saddleFields';
import { drawContours, SINGLE_CONTOUR_STROKE } from '../drawContours';
import { createFigureBlocks, getColumnCount, getFigureSize } from '../figureBlocks';
import { drawElement } from '../svg';
import { createTableBlocks } from '../tableBlocks';
import {
  addLabel,
  addSpaceBefore,
  createFactBlocks,
  createSectionBlocks,
  createTextBlocks,
} from '../textBlocks';
import { textStyles } from '../textStyles';

const CONTOUR_COLUMN_COUNT = 3;
const CONTOUR_ASPECT_RATIO = 1.7;
const PHOTO_ASPECT_RATIO = 4 / 3;

function createSaddleBlocks(context, visit) {
  const facts = SADDLE_FIELDS.filter(fieldName => visit[fieldName]).map(fieldName => ({
    label: context.t(`reportDocument.saddle.${fieldName}`),
    value: visit[fieldName],
  }));
  const blocks =
    facts.length > 0
      ? createFactBlocks(context, facts, { columnCount: SADDLE_FIELDS.length })
      : createTextBlocks(context, context.t('reportDocument.saddle.none'), textStyles.caption);
  return addSpaceBefore(12, blocks);
}

function createMeasurementBlocks(context, measurements) {
  const { t, formatLocation } = context;
  const hasNotes = measurements.some(measurement => measurement.notes);
  const columns = [
    { header: t('reportDocument.location'), weight: 3, style: textStyles.strongCell },
    { header: t('reportDocument.method'), weight: 2 },
    { header: t('reportDocument.valueMm'), weight: 1.6, align: 'right' },
    { header: hasNotes ? t('reportDocument.notes') : '', weight: 4.8 },
  ];
  const rows = measurements.map(measurement => ({
    texts: [
      formatLocation(measurement),
      t(`methods.${measurement.method}`),
      formatMm(measurement.valueMm),
      measurement.notes,
    ],
  }));
  return createTableBlocks(context, columns, rows);
}

function createContourBlocks(context, tracings) {
  const { t, formatLocation } = context;
  const size = getFigureSize(context, CONTOUR_COLUMN_COUNT, CONTOUR_ASPECT_RATIO);
  const figures = tracings.map(tracing => {
    const layout = layoutContours([tracing], { ...size, padding: 14 });
    return {
      title: formatLocation(tracing),
      detail: layout.grid ? t('geometry.gridStep', layout.grid) : t('reportDocument.notToScale'),
      svg: drawContours(t, layout, { ...size, strokes: [SINGLE_CONTOUR_STROKE] }),
    };
  });
  return createFigureBlocks(context, figures, size);
}

function createPhotoBlocks(context, { photos, measurements, tracings, visitDate }) {
  const { t, formatDate, formatLocation, joinDetails } = context;
  const size = getFigureSize(context, getColumnCount(photos.length), PHOTO_ASPECT_RATIO);
  const date = formatDate(visitDate);
  const figures = photos.map(photo => {
    const measurement = measurements.find(({ id }) => id === photo.measurementId);
    const subject = measurement ?? tracings.find(({ photoId }) => photoId === photo.id);
    const method = measurement && t(`methods.${measurement.method}`);
    return {
      title: subject ? formatLocation(subject) : t('reportDocument.photo'),
      detail: joinDetails([method, date]),
      svg: drawElement('image', { ...size, preserveAspectRatio: 'xMinYMax', href: photo.dataUri }),
    };
  });
  return createFigureBlocks(context, figures, size);
}

export function createVisitSection(context, visit) {
  const { t, formatDate } = context;
  const heading = { overline: t('reportDocument.visit'), title: formatDate(visit.visitDate) };
  const measurementBlocks = createMeasurementBlocks(context, visit.measurements);
  return createSectionBlocks(context, heading, [
    ...createSaddleBlocks(context, visit),
    ...addLabel(t('reportDocument.measurements'), measurementBlocks),
    ...addLabel(t('reportDocument.contours'), createContourBlocks(context, visit.tracings)),
    ...addLabel(t('reportDocument.photos'), createPhotoBlocks(context, visit)),
    ...addLabel(t('reportDocument.notes'), createTextBlocks(context, visit.notes, textStyles.body)),
  ]);
}
