import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A large figure under its label. Screen readers hear "label: value unit". */
export function Stat({ label, value, unit, variant = 'title' }) {
  return (
    <View
      accessible
      aria-label={unit ? `${label}: ${value} ${unit}` : `${label}: ${value}`}
      style={styles.stat}
    >
      <Text variant="caption" color="textSecondary">
        {unit ? `${label}, ${unit}` : label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, gap: 2 } });
