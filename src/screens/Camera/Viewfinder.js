import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitFrame } from '../../domain/camera/framing';
import { useServices } from '../../services';
import { createThemedStyles } from '../../theme';
import { cameraColors } from '../../theme/cameraColors';
import { FocusArea } from './FocusArea';
import { SessionNotice } from './SessionNotice';

/**
 * The camera's frame, as large as fits, under `renderGuides(frame)`. A `review` covers the preview,
 * which keeps running so that a retake is immediate.
 */
export function Viewfinder({ session, renderGuides, review }) {
  const { CameraPreview } = useServices().camera;
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const frame = fitFrame(box, windowSize);
  const isLive = !review && session.status === 'running';
  return (
    <View style={styles.stage} onLayout={event => setBox(event.nativeEvent.layout)}>
      <View style={[styles.frame, frame]}>
        {session.status === 'failed' ? null : <CameraPreview {...session.previewProps} />}
        <View style={[styles.guides, !isLive && styles.hidden]}>{renderGuides(frame)}</View>
        {isLive ? <FocusArea canFocus={session.canFocus} onFocus={session.focusAt} /> : null}
      </View>
      {isLive || review ? null : (
        <SessionNotice status={session.status} onRestart={session.restart} />
      )}
      {review}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: cameraColors.frame,
  },
  guides: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hidden: { display: 'none' },
}));
