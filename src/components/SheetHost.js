import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext(null);

/**
 * Draws sheets above `children`, and hides `children` from screen readers meanwhile. Sheets are
 * not native modals, because iOS cannot present a picker or second modal while one is closing.
 */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  useLayoutEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
