import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getWidthHistory, getWidthLocations } from '../../domain/widthHistory';
import { WidthChart } from './WidthChart';

/** Total width over time at `location`, or at the first location that has widths. */
export function WidthHistory({ tracings, location, onLocationChange }) {
  const { t } = useTranslation();
  const locations = useMemo(() => getWidthLocations(tracings), [tracings]);
  const shownLocation = locations.includes(location) ? location : locations[0];
  const history = useMemo(
    () => getWidthHistory(tracings, shownLocation),
    [tracings, shownLocation],
  );
  if (locations.length === 0) {
    return null;
  }
  return (
    <Section title={t('widthHistory.title')}>
      <Card>
        <ChipGroup
          label={t('widthHistory.location')}
          options={locations.map(value => ({ value, label: t(`locations.${value}`) }))}
          value={shownLocation}
          onChange={onLocationChange}
          isScrollable
        />
        {history.map(({ depthMm, samples }) => (
          <WidthChart key={depthMm} depthMm={depthMm} samples={samples} />
        ))}
        <Text variant="caption" color="textSecondary">
          {t('widthHistory.note')}
        </Text>
      </Card>
    </Section>
  );
}
