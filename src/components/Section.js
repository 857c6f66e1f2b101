import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';

export function SectionLabel({ title, style }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={[styles.label, style]}>
      {title}
    </Text>
  );
}

/** Content under a small uppercase label. */
export function Section({ title, children }) {
  return (
    <Stack>
      <SectionLabel title={title} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
