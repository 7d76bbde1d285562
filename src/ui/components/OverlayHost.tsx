import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayCountContext = createContext<(change: 1 | -1) => void>(() => undefined);

/** Shows sheets and dialogs above its children, and meanwhile hides those from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const changeCount = useCallback(
    (change: number) => setOverlayCount((count) => count + change),
    [],
  );
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={changeCount}>
      <Portal.Host>
        {/* A view that could be flattened would re-parent the native stack when it is hidden. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

export function useRegisterOverlay(isShown: boolean): void {
  const changeCount = useContext(OverlayCountContext);
  useEffect(() => {
    if (!isShown) return;
    changeCount(1);
    return () => changeCount(-1);
  }, [changeCount, isShown]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
