import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../services';
import { useIsForeground } from './useIsForeground';

function getAccessStatus(permissionQuery, deviceQuery, requestResult) {
  if (permissionQuery.isError || deviceQuery.isError) {
    return 'unavailable';
  }
  switch (permissionQuery.data) {
    case undefined:
      return 'loading';
    case 'granted':
      if (deviceQuery.isPending) {
        return 'loading';
      }
      return deviceQuery.data ? 'ready' : 'unavailable';
    case 'denied':
      // A check gives `denied` before the first request too, and on Android also when blocked.
      return requestResult === 'denied' || requestResult === 'blocked' ? requestResult : 'unasked';
    default:
      return permissionQuery.data;
  }
}

/**
 * Returns `status` ('loading', 'unasked', 'denied', 'blocked', 'unavailable' or 'ready'), the
 * `device` when ready, and `requestPermission`.
 */
export function useCameraAccess() {
  const { camera } = useServices();
  const permissionQuery = useQuery({
    queryKey: ['camera', 'permission'],
    queryFn: () => camera.checkPermission(),
    // Enabling the query again repeats the check, as after a visit to the system settings.
    enabled: useIsForeground(),
    staleTime: 0,
    gcTime: 0,
  });
  const deviceQuery = useQuery({
    queryKey: ['camera', 'device'],
    queryFn: () => camera.findDevice(),
    enabled: permissionQuery.data === 'granted',
    staleTime: Infinity,
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSettled: () => permissionQuery.refetch(),
  });
  return {
    status: getAccessStatus(permissionQuery, deviceQuery, request.data),
    device: deviceQuery.data,
    isRequesting: request.isPending,
    requestPermission: () => request.mutate(),
  };
}
