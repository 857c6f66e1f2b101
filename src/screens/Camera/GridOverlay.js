import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cameraColors } from '../../theme/cameraColors';

/** Quarters, so that one line marks the centre, where the apex of the curve belongs. */
const LINE_POSITIONS = ['25%', '50%', '75%'];

export function GridOverlay() {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('camera.gridOverlay')} style={StyleSheet.absoluteFill}>
      {LINE_POSITIONS.map(left => (
        <View key={left} style={[styles.line, styles.vertical, { left }]} />
      ))}
      {LINE_POSITIONS.map(top => (
        <View key={top} style={[styles.line, styles.horizontal, { top }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    backgroundColor: cameraColors.guideLine,
    boxShadow: `0 0 0 0.5px ${cameraColors.guideOutline}`,
  },
  vertical: { width: 1, height: '100%' },
  horizontal: { width: '100%', height: 1 },
});
