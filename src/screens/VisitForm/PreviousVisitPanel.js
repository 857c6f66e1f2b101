import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVisit } from '../../data/hooks/visits';
import { findPreviousVisit } from '../../domain/visitFormValues';
import { formatDate, formatLocation, formatSaddle, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

const NOTES_EXCERPT_LENGTH = 240;

/** The read-only visit that precedes the date in the form. */
export function PreviousVisitPanel({ timeline }) {
  const { t } = useTranslation();
  const previousVisit = findPreviousVisit(timeline, useWatch({ name: 'visitDate' }));
  const { data: details, error } = useVisit(previousVisit?.id);
  if (!previousVisit) {
    return <Banner message={t('visitForm.noPreviousVisit')} />;
  }
  return (
    <View role="region" aria-label={t('visitForm.previousVisit')}>
      <HeroCard>
        <Stack gap="xs">
          <Text variant="label" color="accent">
            {t('visitForm.previousVisit')}
          </Text>
          <Text role="heading" variant="title">
            {formatDate(previousVisit.visitDate)}
          </Text>
          <Text variant="bodyStrong" color="textSecondary">
            {formatSaddle(previousVisit) || t('visit.noSaddle')}
          </Text>
        </Stack>
        <ErrorBanner error={error} />
        {details ? <RowSummaries visit={details} /> : null}
        {previousVisit.notes ? <Notes text={previousVisit.notes} /> : null}
      </HeroCard>
    </View>
  );
}

function RowSummaries({ visit }) {
  const { t } = useTranslation();
  const summaries = [
    ...visit.measurements.map(measurement => ({
      id: measurement.id,
      title: formatLocation(measurement),
      detail: joinDetails([
        t(`methods.${measurement.method}`),
        measurement.valueMm !== null && t('units.millimetres', { value: measurement.valueMm }),
      ]),
      note: measurement.notes,
    })),
    ...visit.adjustments.map(adjustment => ({
      id: adjustment.id,
      title: t(`adjustmentKinds.${adjustment.kind}`),
      detail: formatDate(adjustment.performedAt),
      note: adjustment.description,
    })),
  ];
  return summaries.length > 0 ? (
    <Stack>
      {summaries.map(({ id, title, detail, note }) => (
        <View key={id}>
          <Row isWrapping style={styles.summary}>
            <Text variant="captionStrong" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </Row>
          {note ? (
            <Text variant="caption" color="textSecondary" numberOfLines={4}>
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </Stack>
  ) : null;
}

function Notes({ text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > NOTES_EXCERPT_LENGTH;
  return (
    <View>
      <Text variant="caption" numberOfLines={isCollapsed ? 4 : undefined}>
        {text}
      </Text>
      {isCollapsed ? (
        <Button
          label={t('visitForm.showAllNotes')}
          variant="quiet"
          isSmall
          onPress={() => setIsExpanded(true)}
          style={styles.showAll}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
  showAll: { alignSelf: 'flex-start', marginBottom: -spacing.md, paddingHorizontal: 0 },
});
