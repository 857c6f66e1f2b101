import Blend from 'lucide-react-native/icons/blend';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { Slider } from '../../components/Slider';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ToolButton } from '../../components/ToolButton';
import { SADDLE_PART_IDS } from '../../domain/mesh/saddleParts';
import { spacing, useIsExpanded } from '../../theme';

/** The part list, then `caption`, the explode slider and the transparency toggle. */
export function SaddleTools({ illustration, caption }) {
  const { t } = useTranslation();
  const isExpanded = useIsExpanded();
  return (
    <>
      <ChipGroup
        label={t('models.partList')}
        options={SADDLE_PART_IDS.map(id => ({ value: id, label: t(`models.parts.${id}.name`) }))}
        value={illustration.selectedPartId}
        onChange={illustration.togglePart}
        isScrollable={!isExpanded}
      />
      {caption}
      <Row gap="md">
        <ExplodeSlider key={illustration.resetCount} explode={illustration.explode} />
        <ToolButton
          role="switch"
          aria-selected={undefined}
          aria-checked={illustration.isTransparent}
          icon={Blend}
          label={t('models.transparent')}
          isSelected={illustration.isTransparent}
          onPress={() => illustration.setIsTransparent(!illustration.isTransparent)}
        />
      </Row>
    </>
  );
}

/** Holds its own value, so that a drag renders only this component. */
function ExplodeSlider({ explode }) {
  const { t } = useTranslation();
  const [fraction, setFraction] = useState(0);
  return (
    <View style={styles.slider}>
      <Row style={styles.sliderLabels}>
        <Text variant="captionStrong">{t('models.explode')}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {t('models.percent', { value: Math.round(fraction * 100) })}
        </Text>
      </Row>
      <Slider
        label={t('models.explode')}
        onValueChange={value => {
          explode.value = value;
          setFraction(value);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 2 },
  sliderLabels: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});
