import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../theme';

const STATUS_LOOKS = {
  waiting: { fill: 'fill', color: 'textSecondary' },
  current: { fill: 'text', color: 'background' },
  done: { fill: 'accent', color: 'onAccent', icon: Check },
  stopped: { fill: 'dangerFill', color: 'danger', icon: X },
};

/** Returns the status of step `index` in a sequence that has reached `currentIndex`. */
export function getStepStatus(index, currentIndex, jobState) {
  if (index !== currentIndex) {
    return index < currentIndex ? 'done' : 'waiting';
  }
  return jobState === 'failed' || jobState === 'cancelled' ? 'stopped' : 'current';
}

/** A `ListRow` for step `index` of a sequence: a step of one file, or one file of a set. */
export function StepRow({ index, status, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, color, icon } = STATUS_LOOKS[status];
  const marker = (
    <View
      accessible
      role="img"
      aria-label={t(`backup.stepStatuses.${status}`)}
      style={[styles.marker, { backgroundColor: colors[fill] }]}
    >
      {icon ? (
        <Icon icon={icon} color={color} size={16} strokeWidth={3} />
      ) : (
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
          {index + 1}
        </Text>
      )}
    </View>
  );
  return <ListRow leading={marker} {...rowProps} />;
}

const useStyles = createThemedStyles(({ radii }) => ({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
