import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { getErrorMessage } from '../i18n';
import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS = {
  neutral: Info,
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** An inline note. `children` holds its buttons. */
export function Banner({ tone = 'neutral', icon = TONE_ICONS[tone], title, message, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} color={color} />
      <Stack gap="xs" style={styles.content}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {children}
      </Stack>
    </View>
  );
}

/** Shows the fitter's message for `error`, or nothing if `error` is null. */
export function ErrorBanner({ error }) {
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  return message ? <Banner tone="danger" message={message} /> : null;
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.card },
  content: { flex: 1, justifyContent: 'center' },
}));
