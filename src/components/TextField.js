import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../theme';
import { Field } from './Field';
import { useSetFocusedField } from './FieldScrollView';
import { Text } from './Text';
import { useInputStyles } from './useInputStyles';

/** A labelled `TextInput`, with an optional `unit` after the text. */
export function TextField({ label, hint, errorMessage, unit, onBlur, style, ...inputProps }) {
  const styles = useInputStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef(null);
  const setFocusedField = useSetFocusedField();

  useEffect(() => {
    if (!isFocused || !setFocusedField) {
      return undefined;
    }
    setFocusedField(boxRef.current);
    return () => setFocusedField(null);
  }, [isFocused, setFocusedField]);

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <View
        ref={boxRef}
        style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.text, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unit ? <Text color="textSecondary">{unit}</Text> : null}
      </View>
    </Field>
  );
}

/** A `TextField` bound to field `name` of a React Hook Form, whose messages are catalogue keys. */
export function FormTextField({ control, name, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error ? t(fieldState.error.message) : undefined}
      {...props}
    />
  );
}
