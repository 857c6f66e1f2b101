import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

/** A field that opens a picker. Screen readers hear "label: value". */
export function SelectField({
  label,
  value,
  placeholder,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}) {
  const inputStyles = useInputStyles();
  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={`${label}: ${value || placeholder}`}
        onPress={onPress}
        style={[inputStyles.box, fieldProps.errorMessage && inputStyles.invalid]}
      >
        <Text
          variant="input"
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {value || placeholder}
        </Text>
        <Icon icon={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
