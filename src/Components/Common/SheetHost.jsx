import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext(null);

/** Draws each `Sheet` above its children, and hides those from screen readers while one is open. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useSheetRegistration() {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
