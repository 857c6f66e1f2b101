// Replaces the native halves of the interface libraries with the mocks that they publish.
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@shopify/flash-list/jestSetup');
require('@shopify/react-native-skia/jestSetup');
require('react-native-reanimated').setUpTests();

// A screen's modules are compiled on first use, which takes seconds with an empty Jest cache.
configure({ asyncUtilTimeout: 60000 });

// Query results arrive outside any user event.
notifyManager.setNotifyFunction(notify => act(notify));
