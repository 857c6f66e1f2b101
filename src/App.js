import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState } from './components/QueryState';
import { OverlayProviders, RootView } from './components/RootView';
import { openStore } from './data/openStore';
import { createQueryClient } from './data/queryClient';
import { Navigator } from './navigation/Navigator';
import { ServicesContext } from './services';

/** The whole app. `services` is its only way to the device. */
export function App({ services }) {
  const { t } = useTranslation();
  const [queryClient] = useState(createQueryClient);
  const { openServices, error, retry } = useOpenStore(services);
  return (
    <RootView>
      {openServices ? (
        <ServicesContext value={openServices}>
          <QueryClientProvider client={queryClient}>
            <OverlayProviders>
              <Navigator />
            </OverlayProviders>
          </QueryClientProvider>
        </ServicesContext>
      ) : null}
      {error ? <ErrorState title={t('startup.failedTitle')} error={error} onRetry={retry} /> : null}
      {openServices || error ? null : <LoadingState />}
    </RootView>
  );
}

/** Opens the store once, and again on `retry`. `openServices` is `services` with `repositories`. */
function useOpenStore(services) {
  const [result, setResult] = useState(null);
  useEffect(() => {
    if (result === null) {
      openStore(services).then(
        repositories => setResult({ openServices: { ...services, repositories } }),
        error => setResult({ error }),
      );
    }
  }, [result, services]);
  return { ...result, retry: () => setResult(null) };
}
