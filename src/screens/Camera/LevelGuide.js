import Check from 'lucide-react-native/icons/check';
import { useCallback, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { MAX_LEVEL_TILT_DEGREES, updateLevelReading } from '../../domain/camera/levelReading';
import { useServices } from '../../services';
import { createThemedStyles, useTheme } from '../../theme';
import { cameraColors } from '../../theme/cameraColors';

const DIAL_SIZE = 48;
const TARGET_SIZE = 26;
const BUBBLE_SIZE = 12;

/** The bubble touches the target's ring at the limit of level, and stops at the dial's rim. */
const POINTS_PER_DEGREE = (TARGET_SIZE - BUBBLE_SIZE) / 2 / MAX_LEVEL_TILT_DEGREES;
const MAX_BUBBLE_DEGREES = (DIAL_SIZE - BUBBLE_SIZE) / 2 / POINTS_PER_DEGREE;

function useLevelReading() {
  const { useGravitySamples } = useServices().gravitySensor;
  const [reading, addSample] = useReducer(updateLevelReading, null);
  useGravitySamples(useCallback(gravity => addSample({ gravity, timeMs: performance.now() }), []));
  return reading;
}

/** Owns the sensor, so that a sample renders only this guide. `onSensorFound(true)` follows the first. */
export function LevelGuide({ isVisible, onSensorFound }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reading = useLevelReading();
  const hasReading = reading !== null;
  useEffect(() => onSensorFound(hasReading), [hasReading, onSensorFound]);
  if (!reading || !isVisible) {
    return null;
  }

  const { status, pose, tiltDegrees } = reading;
  return (
    <Row
      accessible
      role="status"
      aria-live="polite"
      aria-label={t(`camera.levelGuide.${status}`)}
      style={styles.guide}
    >
      <LevelDial reading={reading} />
      <View style={styles.labels}>
        <Text
          variant="bodyStrong"
          color={status === 'level' ? 'accent' : 'warning'}
          maxFontSizeMultiplier={1.4}
        >
          {t(`camera.levelGuide.${status}`)}
        </Text>
        <Text variant="caption" isTabular maxFontSizeMultiplier={1.4}>
          {t(`camera.levelGuide.${pose}`, { degrees: Math.floor(tiltDegrees) })}
        </Text>
      </View>
    </Row>
  );
}

function LevelDial({ reading: { status, bubbleDegrees } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { x, y } = bubbleDegrees;
  const scale = POINTS_PER_DEGREE * Math.min(1, MAX_BUBBLE_DEGREES / Math.hypot(x, y));
  const transform = [{ translateX: x * scale }, { translateY: y * scale }];
  return status === 'level' ? (
    <View style={[styles.dial, { backgroundColor: colors.accent }]}>
      <Icon icon={Check} color="onAccent" size={28} strokeWidth={3} />
    </View>
  ) : (
    <View style={styles.dial}>
      <View style={styles.target} />
      <View style={[styles.bubble, { transform }]} />
    </View>
  );
}

const getCircleStyle = size => ({ width: size, height: size, borderRadius: size / 2 });

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  guide: {
    alignSelf: 'flex-end',
    margin: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: cameraColors.guideBackground,
  },
  labels: { minWidth: 80, flexShrink: 1 },
  dial: {
    ...getCircleStyle(DIAL_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  target: { ...getCircleStyle(TARGET_SIZE), borderWidth: 1.5, borderColor: colors.text },
  bubble: { ...getCircleStyle(BUBBLE_SIZE), position: 'absolute', backgroundColor: colors.warning },
}));
