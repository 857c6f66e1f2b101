import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { OverlayProviders, RootView } from '../src/components/RootView';
import { createQueryClient } from '../src/data/queryClient';
import { Navigator } from '../src/navigation/Navigator';
import { ServicesContext } from '../src/services';

/** Renders route `name` above the Horses list, with the app's providers over `services`. */
export function renderScreen(name, params, services) {
  const queryClient = createQueryClient();
  // A finite gcTime starts timers that outlive the test.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  const routes = name === 'HorseList' ? [{ name }] : [{ name: 'HorseList' }, { name, params }];
  return renderAsync(
    <RootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <OverlayProviders>
            <Navigator initialState={{ routes }} />
          </OverlayProviders>
        </QueryClientProvider>
      </ServicesContext>
    </RootView>,
  );
}
