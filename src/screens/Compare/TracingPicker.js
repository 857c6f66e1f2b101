import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ContourThumbnail } from '../../components/ContourThumbnail';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { getLocationKey, toUprightFrame } from '../../domain/geometry';
import { groupByLocation, orderTracingIds, selectLatestPair } from '../../domain/tracingSelection';
import { formatDate, formatLocation, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

/** Chooses a location, two or more of its tracings and a baseline. `onSelect` takes their ids. */
export function TracingPicker({ horseTracings, initialTracings, onSelect, onClose }) {
  const { t } = useTranslation();
  const groups = useMemo(() => groupByLocation(horseTracings), [horseTracings]);
  const [selection, setSelection] = useState(() =>
    getInitialSelection(horseTracings, initialTracings),
  );
  const { tracings } = groups.find(group => group.locationKey === selection.locationKey);
  const tracingIds = orderTracingIds(tracings, selection.tracingIds, selection.baselineId);
  const isComplete = tracingIds.length >= 2;

  const selectLocation = locationKey => {
    const latestPair = selectLatestPair(
      groups.find(group => group.locationKey === locationKey).tracings,
    );
    setSelection({ locationKey, tracingIds: latestPair.map(({ id }) => id), baselineId: null });
  };
  const setTracingSelected = (tracingId, isSelected) =>
    setSelection({
      ...selection,
      tracingIds: isSelected
        ? [...tracingIds, tracingId]
        : tracingIds.filter(id => id !== tracingId),
    });
  const confirmSelection = () => {
    onSelect(tracingIds);
    onClose();
  };

  const baselineField = (
    <Field label={t('compare.baseline')} hint={t('compare.baselineHint')}>
      <ChipGroup
        label={t('compare.baseline')}
        options={tracings
          .filter(({ id }) => tracingIds.includes(id))
          .reverse()
          .map(({ id, visitDate }) => ({ value: id, label: formatDate(visitDate) }))}
        value={tracingIds[0]}
        onChange={baselineId => setSelection({ ...selection, baselineId })}
      />
    </Field>
  );

  return (
    <Sheet
      title={t('compare.chooseTracings')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} isDisabled={!isComplete} onPress={confirmSelection} />
      }
    >
      <FlashList
        data={tracings}
        keyExtractor={tracing => tracing.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <TracingChoice
            tracing={item}
            isChecked={tracingIds.includes(item.id)}
            onChange={isChecked => setTracingSelected(item.id, isChecked)}
          />
        )}
        ListHeaderComponent={
          <ChipGroup
            label={t('compare.location')}
            options={groups.map(group => ({
              value: group.locationKey,
              label: formatLocation(group.tracings[0]),
            }))}
            value={selection.locationKey}
            onChange={selectLocation}
          />
        }
        ListFooterComponent={
          isComplete ? (
            baselineField
          ) : (
            <Banner message={t(tracings.length > 1 ? 'compare.needsTwo' : 'compare.onlyOne')} />
          )
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Sheet>
  );
}

/** `baselineId` is null while the baseline is the earliest tracing, so that it follows the choice. */
function getInitialSelection(horseTracings, initialTracings) {
  const tracingIds = initialTracings.map(({ id }) => id);
  const isEarliestBaseline = orderTracingIds(horseTracings, tracingIds)[0] === tracingIds[0];
  return {
    locationKey: getLocationKey(initialTracings[0]),
    tracingIds,
    baselineId: isEarliestBaseline ? null : tracingIds[0],
  };
}

function TracingChoice({ tracing, ...choiceProps }) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      leading={<ContourThumbnail points={toUprightFrame(tracing)} />}
      title={formatDate(tracing.visitDate)}
      subtitle={joinDetails([
        t(`compare.states.${tracing.state}`),
        tracing.method && t(`methods.${tracing.method}`),
      ])}
      style={styles.choice}
      {...choiceProps}
    />
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  footer: { paddingTop: spacing.md },
});
