import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/tokens';

import { Notice } from './Notice';

/** Of the tallest header, which is Home's. */
const HEADER_HEIGHT = 96;

function renderToast(noticeProps, { text1, isVisible }) {
  return (
    <View style={styles.toast} aria-hidden={!isVisible}>
      <Notice {...noticeProps} hasBorder isAnnounced={isVisible}>
        {text1}
      </Notice>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (toast) => renderToast({ tone: 'success', icon: 'checkmark-circle' }, toast),
  error: (toast) => renderToast({ tone: 'danger' }, toast),
};

/** A toast shows below the header, clear of footers and the keyboard, and lets touches through. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING, pointerEvents: 'none' },
});
