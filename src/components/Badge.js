import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES } from './tones';

export function Badge({ label, icon, tone = 'neutral' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, fill } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon ? <Icon icon={icon} color={color} size={14} strokeWidth={2.5} /> : null}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  badge: { maxWidth: '100%', borderRadius: radii.card, paddingHorizontal: 10, paddingVertical: 5 },
  label: { flexShrink: 1 },
}));
