import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ContourChart } from '../../components/ContourChart/ContourChart';
import { ContourIllustration } from '../../components/ContourIllustration';
import { HeroCard } from '../../components/HeroCard';
import { Row, Stack } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { selectLatestTracings } from '../../domain/tracingSelection';
import { getToday } from '../../domain/validation/calendarDate';
import { findPreviousVisit } from '../../domain/visitFormValues';
import { formatLocation, formatShortDate, joinDetails } from '../../i18n/format';
import { darkColors, spacing } from '../../theme';

/** The horse's latest contours, profile and figures, above its actions. */
export function HorseHero({ horse, visits, tracings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const horseId = horse.id;
  const hasVisits = horse.visitCount > 0;
  const isFollowUp = findPreviousVisit(visits, getToday()) !== null;
  const age = horse.ageYears === null ? null : t('horseDetail.age', { count: horse.ageYears });
  const profile = joinDetails([horse.clientName, horse.breed, horse.colour, age]);
  const actions = [
    ...(isFollowUp
      ? [{ icon: Plus, label: t('horseDetail.newVisit'), routeName: 'VisitForm' }]
      : []),
    { icon: Layers, label: t('horseDetail.compare'), routeName: 'Compare' },
    { icon: FileText, label: t('horseDetail.report'), routeName: 'ReportBuilder' },
  ];
  return (
    <>
      <HeroCard picture={<LatestContours tracings={tracings} />}>
        <Stack gap="xs">
          {profile ? (
            <Text variant="caption" color="textSecondary">
              {profile}
            </Text>
          ) : null}
          <Text role="heading" variant="title">
            {horse.name}
          </Text>
        </Stack>
        {hasVisits ? (
          <Row gap="md" isWrapping>
            <Stat label={t('horseDetail.visits')} value={horse.visitCount} />
            <Stat label={t('horseDetail.tracings')} value={horse.tracingCount} />
            <Stat label={t('horseDetail.lastVisit')} value={formatShortDate(horse.lastVisitDate)} />
          </Row>
        ) : null}
        <Button
          label={t(isFollowUp ? 'horseDetail.followUp' : 'horseDetail.newVisit')}
          onPress={() => navigation.navigate('VisitForm', { horseId, isFollowUp })}
        />
      </HeroCard>
      {hasVisits ? (
        <Row isWrapping>
          {actions.map(({ icon, label, routeName }) => (
            <Button
              key={routeName}
              icon={icon}
              label={label}
              variant="secondary"
              isSmall
              onPress={() => navigation.navigate(routeName, { horseId })}
              style={styles.action}
            />
          ))}
        </Row>
      ) : null}
    </>
  );
}

function LatestContours({ tracings }) {
  const { t } = useTranslation();
  const latestTracings = useMemo(() => selectLatestTracings(tracings), [tracings]);
  if (latestTracings.length === 0) {
    return (
      <View style={styles.placeholder}>
        <ContourIllustration isMuted />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('horseDetail.noContours')}
        </Text>
      </View>
    );
  }
  const location = formatLocation(latestTracings[0]);
  return (
    <View>
      <ContourChart
        tracings={latestTracings}
        height={184}
        label={t('horseDetail.contourLabel', { location })}
      />
      <Text
        aria-hidden
        variant="small"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.location}
      >
        {location}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  location: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '60%',
    padding: spacing.xs,
    backgroundColor: darkColors.background,
  },
  placeholder: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xl,
  },
});
