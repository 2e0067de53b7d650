import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { CONTENT_COLUMN, SCREEN_PADDING, SPACING } from '@/theme/tokens';

import { Notice } from './Notice';

function renderToast(noticeProps, { text1, isVisible }) {
  return (
    <View style={styles.toast} aria-hidden={!isVisible}>
      <Notice {...noticeProps} isAnnounced={isVisible}>
        {text1}
      </Notice>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (toast) => renderToast({ tone: 'success', icon: 'checkmark-circle' }, toast),
  error: (toast) => renderToast({ tone: 'danger' }, toast),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  toast: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING },
});
