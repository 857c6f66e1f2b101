import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVisit } from '../../data/hooks/visits';
import { findPreviousVisit } from '../../domain/visitFormValues';
import { formatDate, formatLocation, formatMeasurement, formatSaddle } from '../../i18n/format';
import { createThemedStyles } from '../../theme';

const EXCERPT_LENGTH = 240;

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
        {previousVisit.notes ? <Excerpt text={previousVisit.notes} isGroup /> : null}
      </HeroCard>
    </View>
  );
}

function RowSummaries({ visit }) {
  const { t } = useTranslation();
  const measurements = visit.measurements.map(measurement => ({
    id: measurement.id,
    title: formatLocation(measurement),
    detail: formatMeasurement(measurement),
    note: measurement.notes,
  }));
  const adjustments = visit.adjustments.map(({ id, kind, performedAt, description }) => ({
    id,
    title: t(`adjustmentKinds.${kind}`),
    detail: formatDate(performedAt),
    note: description,
  }));
  return (
    <>
      <SummaryGroup summaries={measurements} />
      <SummaryGroup summaries={adjustments} />
    </>
  );
}

function SummaryGroup({ summaries }) {
  const styles = useStyles();
  return summaries.length > 0 ? (
    <Stack style={styles.group}>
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
          {note ? <Excerpt text={note} color="textSecondary" /> : null}
        </View>
      ))}
    </Stack>
  ) : null;
}

/** Long `text` is cut to a few lines until the fitter asks for all of it. */
function Excerpt({ text, color, isGroup = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > EXCERPT_LENGTH;
  return (
    <View style={isGroup ? styles.group : null}>
      <Text variant="caption" color={color} numberOfLines={isCollapsed ? 4 : undefined}>
        {text}
      </Text>
      {isCollapsed ? (
        <Button
          label={t('visitForm.showAll')}
          variant="quiet"
          isSmall
          onPress={() => setIsExpanded(true)}
          style={styles.showAll}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  group: {
    marginTop: -spacing.xs,
    paddingTop: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  summary: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
  showAll: { alignSelf: 'flex-start', marginBottom: -spacing.md, paddingHorizontal: 0 },
}));
