import { useMemo, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useOrbitCamera } from '../../components/MeshViewer/useOrbitCamera';
import { decodeMesh } from '../../domain/mesh/decodeMesh';
import { getTranslucentPartIds, SADDLE_PARTS } from '../../domain/mesh/saddleParts';
import { useServices } from '../../services';
import { ILLUSTRATIONS } from './illustrations';

/** The state of the Models screen. The camera and `explode` change without a React render. */
export function useIllustration() {
  const { haptics } = useServices();
  const camera = useOrbitCamera();
  const explode = useSharedValue(0);
  const [subject, setSubject] = useState('saddledHorse');
  const [selectedPartId, setSelectedPartId] = useState(null);
  const [isTransparent, setIsTransparent] = useState(false);
  const [resetCount, setResetCount] = useState(0);

  const { encodedMesh, hasSaddle, saddleZoom } = ILLUSTRATIONS[subject];
  const mesh = useMemo(() => decodeMesh(encodedMesh), [encodedMesh]);
  const translucentPartIds = useMemo(
    () => getTranslucentPartIds(selectedPartId, isTransparent),
    [selectedPartId, isTransparent],
  );

  function resetPose() {
    camera.reset();
    explode.value = withTiming(0);
    setResetCount(count => count + 1);
  }

  function selectPart(partId) {
    setSelectedPartId(partId);
    if (partId !== null) {
      haptics.triggerSelection();
    }
  }

  return {
    subject,
    hasSaddle,
    mesh,
    camera,
    explode,
    resetCount,
    selectedPartId: hasSaddle ? selectedPartId : null,
    translucentPartIds,
    isTransparent,
    setIsTransparent,
    selectPart,
    /** Selects a part and turns the camera to it, or clears the selection if it is that part. */
    togglePart(partId) {
      if (partId === selectedPartId) {
        selectPart(null);
      } else {
        selectPart(partId);
        camera.moveTo({ ...SADDLE_PARTS[partId].angles, zoom: saddleZoom });
      }
    },
    selectSubject(nextSubject) {
      setSubject(nextSubject);
      resetPose();
    },
    reset() {
      setSelectedPartId(null);
      setIsTransparent(false);
      resetPose();
    },
  };
}
