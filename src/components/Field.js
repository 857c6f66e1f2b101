import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Puts a label above an input, and its `errorMessage` or `hint` below. */
export function Field({ label, hint, errorMessage, style, children }) {
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger" style={styles.text}>
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: spacing.xs },
});
