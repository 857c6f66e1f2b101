import { useQuery } from '@tanstack/react-query';

/**
 * Defers evaluating a screen's modules until it is first opened. `React.lazy` is not used, because
 * Suspense keeps its fallback for at least 300 ms.
 */
export function createLazyScreen(exportName, importModule) {
  return function LazyScreen(props) {
    const { data: screenModule } = useQuery({
      queryKey: ['screenModule', exportName],
      queryFn: importModule,
      staleTime: Infinity,
      gcTime: Infinity,
      throwOnError: true,
    });
    const LoadedScreen = screenModule?.[exportName];
    return LoadedScreen ? <LoadedScreen {...props} /> : null;
  };
}
