import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';

/** Returns `{hasViewer, hasAr, hasDepthOcclusion, hasCapture}`, or undefined while it loads. */
export function useUsdzCapabilities() {
  const { usdzViewer } = useServices();
  return useQuery({ queryKey: ['usdzCapabilities'], queryFn: usdzViewer.getCapabilities }).data;
}
