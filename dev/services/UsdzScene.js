import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MeshViewer } from '../../src/components/MeshViewer/MeshViewer';
import { useOrbitCamera } from '../../src/components/MeshViewer/useOrbitCamera';
import { createMesh, MAX_TRIANGLE_COUNT } from '../../src/domain/mesh/createMesh';
import { readPreviewParts } from '../../src/domain/usdz/readPreviewParts';
import { createMemoryFile } from '../../test/createUsdz';

async function readMesh(blob) {
  const file = createMemoryFile(new Uint8Array(await blob.arrayBuffer()));
  return createMesh(await readPreviewParts(file, MAX_TRIANGLE_COUNT));
}

/** Stands in for SceneKit and the capture viewfinder by drawing the USDZ of `readBlob(path)`. */
export function UsdzScene({ path, readBlob, onLoad, onError, style, 'aria-label': label }) {
  const camera = useOrbitCamera();
  const { data: mesh, isError } = useQuery({
    queryKey: ['usdzScene', path],
    queryFn: async () => readMesh(await readBlob(path)),
  });
  useEffect(() => {
    if (mesh) {
      onLoad?.();
    } else if (isError) {
      onError?.();
    }
  }, [mesh, isError, onLoad, onError]);
  return mesh ? (
    <MeshViewer mesh={mesh} camera={camera} accessibilityLabel={label} style={style} />
  ) : null;
}
