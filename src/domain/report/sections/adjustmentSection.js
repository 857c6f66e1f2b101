import { createTableBlocks } from '../tableBlocks';
import { addSpaceBefore, createSectionBlocks } from '../textBlocks';
import { textStyles } from '../textStyles';

/** The adjustments of all `visits` as one table, newest first. */
export function createAdjustmentSection(context, visits) {
  const { t, formatDate } = context;
  const rows = visits
    .flatMap(visit => visit.adjustments.map(adjustment => ({ ...adjustment, visit })))
    .sort((first, second) => Date.parse(second.performedAt) - Date.parse(first.performedAt))
    .map(({ performedAt, kind, description, visit }) => ({
      texts: [
        formatDate(performedAt),
        t(`adjustmentKinds.${kind}`),
        `${visit.saddleMake} ${visit.saddleModel}`,
        description,
      ],
    }));
  if (rows.length === 0) {
    return [];
  }
  const columns = [
    { header: t('reportDocument.date'), weight: 2, style: textStyles.strongCell },
    { header: t('reportDocument.adjustment'), weight: 1.6 },
    { header: t('reportDocument.saddle.name'), weight: 2.2 },
    { header: t('reportDocument.description'), weight: 4.8 },
  ];
  const heading = {
    overline: t('reportDocument.saddle.name'),
    title: t('reportDocument.adjustmentHistory'),
  };
  const tableBlocks = addSpaceBefore(12, createTableBlocks(context, columns, rows));
  return createSectionBlocks(context, heading, tableBlocks);
}
