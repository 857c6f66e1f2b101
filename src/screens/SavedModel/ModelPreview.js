import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { MeshViewer } from '../../components/MeshViewer/MeshViewer';
import { useOrbitCamera } from '../../components/MeshViewer/useOrbitCamera';
import { LoadingState } from '../../components/QueryState';
import { useSaddleModelPath } from '../../data/hooks/saddleModelFiles';
import { useSaddleModelMesh } from '../../data/hooks/useSaddleModelMesh';
import { AppError } from '../../domain/AppError';
import { getErrorMessage } from '../../i18n';
import { useServices } from '../../services';

/** Draws `model` in the native viewer if `isNative`, and otherwise with the Skia mesh renderer. */
export function ModelPreview({ model, isNative }) {
  const { t } = useTranslation();
  const pathQuery = useSaddleModelPath(model);
  if (!pathQuery.data) {
    return <PendingPreview error={pathQuery.error} />;
  }
  const Preview = isNative ? NativePreview : MeshPreview;
  return (
    <Preview path={pathQuery.data} label={t('savedModel.viewerLabel', { name: model.name })} />
  );
}

function NativePreview({ path, label }) {
  const { ModelView } = useServices().usdzViewer;
  const [isLoaded, setIsLoaded] = useState(false);
  const [error, setError] = useState(null);
  return (
    <>
      {error ? null : (
        <ModelView
          accessible
          role="img"
          aria-label={label}
          path={path}
          onLoad={() => setIsLoaded(true)}
          onError={() => setError(new AppError('modelUnsupported'))}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoaded ? null : <PendingPreview error={error} />}
    </>
  );
}

function MeshPreview({ path, label }) {
  const camera = useOrbitCamera();
  const meshQuery = useSaddleModelMesh(path);
  if (!meshQuery.data) {
    return <PendingPreview error={meshQuery.error} />;
  }
  return (
    <MeshViewer
      mesh={meshQuery.data}
      camera={camera}
      accessibilityLabel={label}
      style={styles.filling}
    />
  );
}

function PendingPreview({ error }) {
  const { t } = useTranslation();
  if (!error) {
    return <LoadingState />;
  }
  return (
    <ScrollView contentContainerStyle={styles.growing}>
      <EmptyState
        icon={EyeOff}
        tone="neutral"
        title={t('savedModel.previewFailed')}
        message={getErrorMessage(error)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 }, growing: { flexGrow: 1 } });
