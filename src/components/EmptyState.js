import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { TONES } from './tones';

/** A centred message under an `icon` or an `illustration`. `children` holds its buttons. */
export function EmptyState({ icon, illustration, tone = 'accent', title, message, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View style={styles.container}>
      {illustration ?? (
        <View style={[styles.iconTile, { backgroundColor: colors[fill] }]}>
          <Icon icon={icon} color={color} size={32} />
        </View>
      )}
      <Stack style={styles.content}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Stack>
      {children ? <Stack style={styles.content}>{children}</Stack> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconTile: { padding: spacing.xl, borderRadius: radii.sheet },
  content: { width: '100%', maxWidth: 340 },
}));
