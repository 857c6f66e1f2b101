import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a `CardList` or sheet: `icon` or `leading`, a title over a subtitle, then `value` and
 * `trailing`. Passing `onPress` makes it a button, with a chevron unless `trailing` is given.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} size={22} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon icon={ChevronRight} color="outline" size={18} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
