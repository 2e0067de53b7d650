import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { CONTENT_COLUMN, SCREEN_PADDING, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useSheetProps } from './useSheetProps';

function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint=""
    />
  );
}

/**
 * A modal bottom sheet, open for as long as it is mounted: `{isOpen && <Sheet onClose={…} />}`.
 * It draws above the navigator, so its children cannot call `useNavigation`.
 */
export function Sheet({ title, onClose, children }) {
  const sheetRef = useRef(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const sheetProps = useSheetProps();
  useAndroidBack(true, onClose);

  useEffect(() => {
    isMountedRef.current = true;
    sheetRef.current.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...sheetProps}
      topInset={insets.top + SPACING.xl}
      backdropComponent={SheetBackdrop}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
