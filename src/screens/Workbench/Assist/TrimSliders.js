import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../../components/Slider';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { isVertical, MIN_KEPT_FRACTION } from '../../../domain/assist/trim';

const STEP = 0.005;

/** One slider for each end of `suggestion`. Its value is the fraction trimmed from that end. */
export function TrimSliders({ suggestion, trim, dispatch }) {
  const [startSide, endSide] = isVertical(suggestion) ? ['top', 'bottom'] : ['left', 'right'];
  const moveEnd = (endName, fraction) => dispatch({ type: 'moveTrimEnd', endName, fraction });
  return (
    <View>
      <TrimSlider
        side={startSide}
        value={trim.start}
        upperLimit={trim.end - MIN_KEPT_FRACTION}
        onValueChange={value => moveEnd('start', value)}
      />
      <TrimSlider
        inverted
        side={endSide}
        value={1 - trim.end}
        upperLimit={1 - trim.start - MIN_KEPT_FRACTION}
        onValueChange={value => moveEnd('end', 1 - value)}
      />
    </View>
  );
}

function TrimSlider({ side, ...sliderProps }) {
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
        {t('assist.trim.amount', { percent: Math.round(100 * sliderProps.value) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: 84 },
  slider: { flex: 1 },
  value: { minWidth: 36, textAlign: 'right' },
});
