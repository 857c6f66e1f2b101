import Crosshair from 'lucide-react-native/icons/crosshair';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Layers2 from 'lucide-react-native/icons/layers-2';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Slider } from '../../components/Slider';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ToolButton } from '../../components/ToolButton';
import { formatShortDate } from '../../i18n/format';
import { sizes } from '../../theme';
import { FramingTips } from './FramingTips';

const MAX_GHOST_OPACITY_PERCENT = 60;

export function GuideControls({ guides, ghost, isGhostAbsent, hasLevelSensor }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const hasRoomForTips = Math.min(width, height) >= sizes.expandedBreakpoint;
  return (
    <>
      <Row style={styles.toggles}>
        <GuideToggle
          icon={Grid3x3}
          label={t('camera.grid')}
          isOn={guides.isGridOn}
          onChange={isGridOn => guides.saveChange({ isGridOn })}
        />
        <GuideToggle
          icon={Layers2}
          label={t('camera.ghost')}
          isOn={isGhostAbsent ? false : guides.isGhostOn}
          isDisabled={isGhostAbsent}
          onChange={isGhostOn => guides.saveChange({ isGhostOn })}
        />
        {hasLevelSensor ? (
          <GuideToggle
            icon={Crosshair}
            label={t('camera.level')}
            isOn={guides.isLevelOn}
            onChange={isLevelOn => guides.saveChange({ isLevelOn })}
          />
        ) : null}
      </Row>
      <View style={styles.detail}>
        {guides.isGhostOn && ghost ? (
          <GhostControls guides={guides} ghost={ghost} />
        ) : (
          <Text variant="caption" color="textSecondary" isCentered>
            {t(isGhostAbsent ? 'camera.hintWithoutGhost' : 'camera.hint')}
          </Text>
        )}
      </View>
      {hasRoomForTips ? <FramingTips /> : null}
    </>
  );
}

function GuideToggle({ isOn, onChange, ...props }) {
  return (
    <ToolButton
      role="switch"
      aria-checked={isOn}
      aria-selected={undefined}
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

function GhostControls({ guides, ghost }) {
  const { t } = useTranslation();
  return (
    <Row>
      <View style={styles.ghostLabels}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
          {formatShortDate(ghost.photo.visitDate)}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular maxFontSizeMultiplier={1.4}>
          {t('camera.ghostPercent', { percent: guides.ghostOpacityPercent })}
        </Text>
      </View>
      <Slider
        label={t('camera.ghostOpacity')}
        minimumValue={0}
        maximumValue={MAX_GHOST_OPACITY_PERCENT}
        step={5}
        value={guides.ghostOpacityPercent}
        onValueChange={ghostOpacityPercent => guides.previewChange({ ghostOpacityPercent })}
        onSlidingComplete={ghostOpacityPercent => guides.saveChange({ ghostOpacityPercent })}
        style={styles.slider}
      />
      <IconButton icon={RotateCwSquare} label={t('camera.turnGhost')} onPress={ghost.turn} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toggles: { alignItems: 'stretch' },
  // The hint is as tall as the slider that replaces it, so the viewfinder keeps its size.
  detail: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  ghostLabels: { minWidth: sizes.touchTarget },
  slider: { flex: 1 },
});
