import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { CONTENT_COLUMN, SCREEN_PADDING, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { useSheetRegistration } from './SheetHost';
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

function PresentedSheet({ title, onClose, children }) {
  const sheetRef = useRef(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const sheetProps = useSheetProps();
  useSheetRegistration();
  useAndroidBack(true, onClose);

  useEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    // A sheet avoids the keyboard only for its own inputs, and would open behind the screen's.
    Keyboard.dismiss();
    sheet.present();
    return () => {
      isMountedRef.current = false;
      // The library's own clean-up leaves the sheet mounted if it is still opening, or if the
      // keyboard hides while it closes.
      sheet.dismiss();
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

/**
 * A modal bottom sheet, open while it is mounted and its screen has focus:
 * `{isOpen && <Sheet onClose={…} />}`. It draws above the navigator, so its children cannot call
 * `useNavigation` or hold another `Sheet`.
 */
export function Sheet(props) {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
