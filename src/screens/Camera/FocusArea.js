import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../theme';
import { cameraColors } from '../../theme/cameraColors';

const RING_SIZE = 72;
const RING_DURATION_MS = 1200;

/** Covers the frame. A tap calls `onFocus({x, y})` and marks that point for a moment. */
export function FocusArea({ canFocus, onFocus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [point, setPoint] = useState(null);
  const tap = useTapGesture({
    enabled: canFocus,
    runOnJS: true,
    onActivate: ({ x, y }) => {
      setPoint({ x, y });
      onFocus({ x, y });
    },
  });
  useEffect(() => {
    const timer = setTimeout(() => setPoint(null), RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [point]);
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={t(canFocus ? 'camera.viewfinderWithFocus' : 'camera.viewfinder')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {point ? <View style={[styles.ring, { left: point.x, top: point.y }]} /> : null}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    marginLeft: -RING_SIZE / 2,
    marginTop: -RING_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
    boxShadow: `0 0 0 2px ${cameraColors.guideBackground}`,
    pointerEvents: 'none',
  },
}));
