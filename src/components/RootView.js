import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createThemedStyles, ThemeScope } from '../theme';
import { ConfirmProvider } from './ConfirmProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { SheetHost } from './SheetHost';
import { ToastProvider } from './ToastProvider';

/** Theme, gestures, safe areas, keyboard and the error boundary: all that needs no records. */
export function RootView({ children }) {
  return (
    <ThemeScope scheme="system">
      <Background>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </Background>
    </ThemeScope>
  );
}

/** Toasts, sheets and confirmations. A sheet's content sees only the providers above this one. */
export function OverlayProviders({ children }) {
  return (
    <ToastProvider>
      <SheetHost>
        <ConfirmProvider>{children}</ConfirmProvider>
      </SheetHost>
    </ToastProvider>
  );
}

function Background({ children }) {
  return <GestureHandlerRootView style={useStyles().root}>{children}</GestureHandlerRootView>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
