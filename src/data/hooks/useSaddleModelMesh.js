import { useQuery } from '@tanstack/react-query';
import { createMesh, MAX_TRIANGLE_COUNT } from '../../domain/mesh/createMesh';
import { readPreviewParts } from '../../domain/usdz/readPreviewParts';
import { useServices } from '../../services';
import { createFileReader } from '../media/saddleModelFiles';

/** Reads the USDZ file at `path` as a mesh for `MeshViewer`. */
export function useSaddleModelMesh(path) {
  const { fileSystem } = useServices();
  return useQuery({
    queryKey: ['saddleModelMesh', path],
    async queryFn() {
      const byteSize = await fileSystem.getByteSize(path);
      const file = createFileReader(fileSystem, { path, byteSize });
      return createMesh(await readPreviewParts(file, MAX_TRIANGLE_COUNT));
    },
  });
}
