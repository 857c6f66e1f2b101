import { trigger } from 'react-native-haptic-feedback';

export function createHaptics() {
  return {
    triggerSelection: () => trigger('selection'),
    triggerSuccess: () => trigger('notificationSuccess'),
  };
}
