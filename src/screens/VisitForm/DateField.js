import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { SelectField } from '../../components/SelectField';
import { formatDate } from '../../i18n/format';
import { useServices } from '../../services';

/** Edits the calendar date `name` of the enclosing form with the system's date picker. */
export function DateField({ name, pattern, onDateChange, ...fieldProps }) {
  const { DatePicker } = useServices().datePicker;
  const { field } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const changeDate = date => {
    onDateChange?.(field.value, date);
    field.onChange(date);
  };

  return (
    <>
      <SelectField
        icon={Calendar}
        value={formatDate(field.value, pattern)}
        onPress={openPicker}
        {...fieldProps}
      />
      {isOpen ? (
        <DatePicker value={field.value} onChange={changeDate} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}
