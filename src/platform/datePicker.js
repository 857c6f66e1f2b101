import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, ScrollView, View } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../domain/validation/calendarDate';
import { createThemedStyles, useTheme } from '../theme';

/** Opens the dialog once. The library's component would reopen it whenever its parent renders. */
function AndroidDatePicker({ value, onChange, onClose }) {
  const confirmDate = useEffectEvent(date => {
    onChange(toCalendarDate(date));
    onClose();
  });
  const closePicker = useEffectEvent(() => onClose());
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);
  return null;
}

/** The iOS calendar is a plain view, and it reports a date for each change of month too. */
function IosDatePicker({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(value));

  function confirmDate() {
    onChange(toCalendarDate(selectedDate));
    onClose();
  }

  return (
    <Modal transparent animationType="fade" supportedOrientations={['portrait', 'landscape']}>
      <ScrollView bounces={false} style={styles.scrim} contentContainerStyle={styles.content}>
        <View style={styles.dialog} onAccessibilityEscape={onClose}>
          <View style={styles.actions}>
            <Button title={t('common.cancel')} color={colors.accent} onPress={onClose} />
            <Button title={t('common.done')} color={colors.accent} onPress={confirmDate} />
          </View>
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={(event, date) => setSelectedDate(date)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

/**
 * `DatePicker` is mounted while it is open. `value` is a calendar date. Confirming calls
 * `onChange(calendarDate)` and then `onClose()`; cancelling calls only `onClose()`.
 */
export function createDatePicker() {
  return { DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker };
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { padding: spacing.sm, borderRadius: radii.sheet, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
}));
