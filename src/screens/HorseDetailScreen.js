import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { PendingScreen, Screen } from '../components/Screen';
import { useHorse } from '../data/hooks/horses';
import { useHorseTracings } from '../data/hooks/tracings';
import { useHorseTimeline } from '../data/hooks/visits';
import { spacing, useIsExpanded } from '../theme';
import { HorseHero } from './HorseDetail/HorseHero';
import { RelatedRecords } from './HorseDetail/RelatedRecords';
import { SavedComparisons } from './HorseDetail/SavedComparisons';
import { SavedReports } from './HorseDetail/SavedReports';
import { VisitTimeline } from './HorseDetail/VisitTimeline';
import { WidthHistory } from './HorseDetail/WidthHistory';

export function HorseDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { horseId } = route.params;
  const queries = [useHorse(horseId), useHorseTimeline(horseId), useHorseTracings(horseId)];
  const [horse, visits, tracings] = queries.map(query => query.data);
  const [widthLocation, setWidthLocation] = useState(null);
  const isExpanded = useIsExpanded();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  if (!horse || !visits || !tracings) {
    return <PendingScreen queries={queries} />;
  }

  const hero = <HorseHero horse={horse} visits={visits} tracings={tracings} />;
  const widthHistory = (
    <WidthHistory
      tracings={tracings}
      location={widthLocation}
      onLocationChange={setWidthLocation}
    />
  );

  return (
    <Screen
      isScrollable={false}
      isWide
      actions={
        <IconButton
          icon={Pencil}
          label={t('horseForm.editTitle')}
          onPress={() => navigation.navigate('HorseForm', { horseId })}
        />
      }
    >
      <View style={styles.panes}>
        {isExpanded ? (
          <ScrollView
            style={styles.pane}
            contentContainerStyle={[styles.summary, { paddingBottom }]}
          >
            {hero}
            {widthHistory}
          </ScrollView>
        ) : null}
        <View style={styles.pane}>
          <VisitTimeline
            visits={visits}
            header={isExpanded ? null : hero}
            footer={
              <>
                {isExpanded ? null : widthHistory}
                <SavedComparisons horseId={horseId} />
                <SavedReports horseId={horseId} />
                <RelatedRecords horse={horse} />
              </>
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  summary: { gap: spacing.md, paddingLeft: spacing.lg, paddingTop: spacing.xs },
});
