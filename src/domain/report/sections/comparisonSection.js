import { printColors } from '../../../theme/printColors';
import {
  compareTracings,
  formatChangeMm,
  formatMm,
  getDistinctMethods,
  getWidthRows,
} from '../../geometry';
import { drawRect, drawText } from '../svg';
import { createTableBlocks } from '../tableBlocks';
import {
  addLabel,
  addSpaceBefore,
  createFactBlocks,
  createSectionBlocks,
  createTextBlocks,
} from '../textBlocks';
import { textStyles } from '../textStyles';
import { createComparisonDrawingBlocks, getTracingNames } from './comparisonDrawing';

const BANNER_HEIGHT = 31;

function createVisualOnlyBlocks(context, tracings, reasons) {
  const { t, formatDate, page } = context;
  const fill = printColors.warningPanel;
  const svg =
    drawRect({ width: page.contentWidth, height: BANNER_HEIGHT, radius: 8, fill }) +
    drawText(t('geometry.visualOnly'), textStyles.banner, { x: 12, y: 7 });
  const sentences = reasons.map(({ tracingId, code }) => {
    const { visitDate } = tracings.find(tracing => tracing.id === tracingId);
    return t(`geometry.reasons.${code}`, { date: formatDate(visitDate) });
  });
  return [
    { height: BANNER_HEIGHT, svg, spaceBefore: 10, keepWithNext: true },
    ...addSpaceBefore(6, createTextBlocks(context, sentences.join(' '), textStyles.cell)),
  ];
}

function createGapFigureBlocks(context, result) {
  const facts = ['peakGap', 'meanGap'].map(name => ({
    label: context.t(`geometry.${name}`),
    value: context.t('reportDocument.lengthMm', { value: formatMm(result[`${name}Mm`]) }),
  }));
  const options = { columnCount: 3, valueStyle: textStyles.figure };
  return addSpaceBefore(10, createFactBlocks(context, facts, options));
}

function createPairBlocks(context, tracings, pairs) {
  const { t } = context;
  const columns = [
    { header: t('reportDocument.tracing'), weight: 4, style: textStyles.strongCell },
    { header: t('geometry.peakGap'), weight: 1, align: 'right' },
    { header: t('geometry.meanGap'), weight: 1, align: 'right' },
  ];
  const names = getTracingNames(context, tracings).slice(1);
  const rows = pairs.map((pair, index) => ({
    texts: [names[index], formatMm(pair.peakGapMm), formatMm(pair.meanGapMm)],
  }));
  return addLabel(t('reportDocument.pairHeading'), createTableBlocks(context, columns, rows));
}

// Tracings run down the table, so any number of them fits the page's width.
function createWidthBlocks(context, tracings) {
  const { t } = context;
  const widths = getWidthRows(tracings);
  if (widths.length === 0) {
    return [];
  }
  const columns = [
    { header: t('reportDocument.tracing'), weight: 2.3 },
    ...widths.map(({ depthMm, side }) => ({
      header: t('reportDocument.widthColumn', { depthMm, side: t(`geometry.sides.${side}`) }),
      weight: 1,
      align: 'right',
    })),
  ];
  const rows = getTracingNames(context, tracings).flatMap((name, index) => {
    const values = widths.map(({ valuesMm }) => formatMm(valuesMm[index]));
    const valueRow = { texts: [name, ...values], keepWithNext: true };
    if (index === 0) {
      return [valueRow];
    }
    const changes = widths.map(({ changesMm }) => formatChangeMm(changesMm[index - 1]));
    return [valueRow, { texts: [t('geometry.change'), ...changes], style: textStyles.strongCell }];
  });
  return addLabel(t('geometry.widthHeading'), createTableBlocks(context, columns, rows));
}

function createMetricBlocks(context, tracings, result) {
  return [
    ...createGapFigureBlocks(context, result),
    ...(result.pairs.length > 1 ? createPairBlocks(context, tracings, result.pairs) : []),
    ...createWidthBlocks(context, tracings),
  ];
}

function getCaveat(t, tracings) {
  const methods = getDistinctMethods(tracings);
  const methodNames = methods.map(method => t(`methods.${method}`)).join(', ');
  const methodNote =
    methods.length > 1 ? t('geometry.differentMethods', { methods: methodNames }) : '';
  return `${methodNote} ${t('geometry.accuracyNote')}`;
}

export function createComparisonSection(context, comparison) {
  const { t, formatLocation } = context;
  const { tracings, observation, isTracingEdited } = comparison;
  const result = compareTracings(tracings);
  const heading = { overline: t('reportDocument.comparison'), title: formatLocation(tracings[0]) };
  const editNotice = isTracingEdited ? t('geometry.editedSinceSaved') : '';
  return createSectionBlocks(context, heading, [
    ...addSpaceBefore(12, createComparisonDrawingBlocks(context, comparison, result)),
    ...(result.visualOnly
      ? createVisualOnlyBlocks(context, tracings, result.reasons)
      : createMetricBlocks(context, tracings, result)),
    ...addSpaceBefore(8, createTextBlocks(context, getCaveat(t, tracings), textStyles.caption)),
    ...addSpaceBefore(6, createTextBlocks(context, editNotice, textStyles.notice)),
    ...addLabel(
      t('reportDocument.observation'),
      createTextBlocks(context, observation, textStyles.body),
    ),
  ]);
}
