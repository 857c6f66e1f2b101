import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { buildFrame } from '../../domain/mesh/buildFrame';
import { createScene } from '../../domain/mesh/createScene';
import { createView } from '../../domain/mesh/createView';
import { pickPartIndex } from '../../domain/mesh/pickPartIndex';
import { createSurfacePaint } from './createSurfacePaint';
import { drawBackdrop, drawScene } from './drawScene';
import { useOrbitGesture } from './useOrbitGesture';

const NO_PART_IDS = [];

/** Builds the scene on the UI runtime, so that only the mesh's typed arrays are copied to it. */
function loadScene(scene, mesh) {
  'worklet';
  scene.value = createScene(mesh);
}

/** Draws `mesh` and handles its gestures on the UI thread; no frame renders React. */
export function MeshCanvas({
  mesh,
  orbit,
  viewport,
  explode,
  selectedPartId,
  translucentPartIds = NO_PART_IDS,
  onPartPress,
}) {
  const scene = useSharedValue(null);
  const paint = useSharedValue(null);

  useEffect(() => {
    scheduleOnUI(loadScene, scene, mesh);
  }, [scene, mesh]);

  useEffect(() => {
    paint.value = createSurfacePaint(mesh.parts, { selectedPartId, translucentPartIds });
  }, [paint, mesh, selectedPartId, translucentPartIds]);

  const picture = useDerivedValue(() =>
    createPicture(canvas => {
      drawBackdrop(canvas, viewport);
      if (scene.value !== null && paint.value !== null) {
        const view = createView(scene.value.mesh, orbit.value, explode?.value ?? 0, viewport);
        drawScene(canvas, scene.value, view, paint.value);
      }
    }, viewport),
  );

  const gesture = useOrbitGesture(orbit, viewport, point => {
    'worklet';
    if (onPartPress && scene.value !== null) {
      const view = createView(scene.value.mesh, orbit.value, explode?.value ?? 0, viewport);
      const partIndex = pickPartIndex(buildFrame(scene.value, view), point);
      scheduleOnRN(onPartPress, partIndex === null ? null : scene.value.mesh.parts[partIndex].id);
    }
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Canvas style={styles.fill}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
