import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['triggerSelection', 'selection'],
  ['triggerSuccess', 'notificationSuccess'],
])('%s plays the %s feedback', (methodName, feedbackType) => {
  createHaptics()[methodName]();
  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
