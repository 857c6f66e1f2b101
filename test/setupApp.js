// Replaces the native halves of the interface libraries with the mocks that they publish.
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
