import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../i18n';
import { createThemedStyles, spacing } from '../theme';
import { Banner } from './Banner';

const DURATIONS_MS = { accent: 2500, danger: 10000 };

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showSuccess: message => setToast({ tone: 'accent', message }),
      showError: error => setToast({ tone: 'danger', message: getErrorMessage(error) }),
    }),
    [],
  );
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={actions}>
      {children}
      {toast ? <Toast {...toast} onDismiss={() => setToast(null)} /> : null}
    </ToastContext>
  );
}

/** An error stays until it is tapped or times out. A success lets touches through. */
function Toast({ tone, message, onDismiss }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.container, tone === 'accent' && styles.untouchable, { top }]}>
      <Pressable onPress={onDismiss} style={styles.toast}>
        <Banner tone={tone} title={message} />
      </Pressable>
    </View>
  );
}

/** Returns `{showSuccess(message), showError(error)}`. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    borderRadius: radii.card,
    boxShadow: `0 8px 24px -12px ${colors.scrim}`,
  },
}));
