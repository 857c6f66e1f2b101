import { printColors } from '../../../theme/printColors';
import {
  addSpaceBefore,
  createCellBlocks,
  createFactBlocks,
  createRuleBlock,
  createTextBlocks,
} from '../textBlocks';
import { textStyles } from '../textStyles';

const MAX_TITLE_LINE_COUNT = 2;

function createLetterheadBlocks(context, { name, qualifications, contactDetails }) {
  const halfWidth = context.page.contentWidth / 2;
  const detailStyle = textStyles.caption;
  const blocks = [
    ...createTextBlocks(context, name, textStyles.subheading),
    ...createCellBlocks(context, [
      { text: qualifications, style: detailStyle, x: 0, width: halfWidth - 12 },
      { text: contactDetails, style: detailStyle, x: halfWidth, width: halfWidth, align: 'right' },
    ]),
  ];
  const rule = createRuleBlock(context, { color: printColors.accent, height: 1.5 });
  return blocks.length === 0 ? [] : [...blocks, { ...rule, spaceBefore: 10 }];
}

function createTitleBlocks(context, horseName) {
  const blocks = createTextBlocks(context, horseName, textStyles.title);
  return blocks.length <= MAX_TITLE_LINE_COUNT
    ? blocks
    : createTextBlocks(context, horseName, textStyles.heading);
}

function getSummaryFacts(
  { t, formatDate, joinDetails },
  { horse, reportDate, visits, comparisons },
) {
  return [
    { label: t('reportDocument.client'), value: horse.clientName },
    { label: t('reportDocument.reportDate'), value: formatDate(reportDate) },
    {
      label: t('reportDocument.covers'),
      value: joinDetails([
        visits.length > 0 && t('counts.visitCount', { count: visits.length }),
        comparisons.length > 0 && t('counts.comparisonCount', { count: comparisons.length }),
      ]),
    },
  ].filter(fact => fact.value);
}

/** The letterhead, the horse and the summary at the top of the first page. */
export function createCoverSection(context, content) {
  const { t, joinDetails } = context;
  const { fitterProfile, horse } = content;
  const overline = t('reportDocument.title').toUpperCase();
  const description = joinDetails([
    horse.breed,
    horse.colour,
    horse.ageYears !== null && t('reportDocument.age', { count: horse.ageYears }),
  ]);
  const facts = getSummaryFacts(context, content);
  return [
    ...(fitterProfile ? createLetterheadBlocks(context, fitterProfile) : []),
    ...addSpaceBefore(26, createTextBlocks(context, overline, textStyles.overline)),
    ...createTitleBlocks(context, horse.name),
    ...createTextBlocks(context, description, textStyles.subtitle),
    ...addSpaceBefore(16, createFactBlocks(context, facts, { columnCount: 3 })),
    { ...createRuleBlock(context), spaceBefore: 16 },
  ];
}
