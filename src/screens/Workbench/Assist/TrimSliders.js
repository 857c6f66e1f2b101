import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../../components/Slider';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { isVertical, MIN_KEPT_FRACTION } from '../../../domain/assist/trim';
import { useTheme } from '../../../theme';

const STEP = 0.005;

/** Less than the kept minimum, because a slider rejects a range of zero length. */
const LIMIT_MARGIN = MIN_KEPT_FRACTION - STEP;

/** One slider for each end of `suggestion`. Its track is coloured on the side that is kept. */
export function TrimSliders({ suggestion, trim, dispatch }) {
  const { colors } = useTheme();
  const [startSide, endSide] = isVertical(suggestion) ? ['top', 'bottom'] : ['left', 'right'];
  const moveEnd = (endName, fraction) => dispatch({ type: 'moveTrimEnd', endName, fraction });
  return (
    <View>
      <TrimSlider
        side={startSide}
        trimmedFraction={trim.start}
        value={trim.start}
        upperLimit={trim.end - LIMIT_MARGIN}
        minimumTrackTintColor={colors.outline}
        maximumTrackTintColor={colors.accent}
        onValueChange={value => moveEnd('start', value)}
      />
      <TrimSlider
        side={endSide}
        trimmedFraction={1 - trim.end}
        value={trim.end}
        lowerLimit={trim.start + LIMIT_MARGIN}
        onValueChange={value => moveEnd('end', value)}
      />
    </View>
  );
}

function TrimSlider({ side, trimmedFraction, ...sliderProps }) {
  const { t } = useTranslation();
  const label = t(`assist.trim.${side}`);
  return (
    <Row>
      <Text aria-hidden variant="captionStrong" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
      <Slider label={label} step={STEP} style={styles.slider} {...sliderProps} />
      <Text
        variant="caption"
        color="textSecondary"
        isTabular
        maxFontSizeMultiplier={1.4}
        style={styles.value}
      >
        {t('assist.trim.amount', { percent: Math.round(100 * trimmedFraction) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: 84 },
  slider: { flex: 1 },
  value: { minWidth: 36, textAlign: 'right' },
});
