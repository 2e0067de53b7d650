import Toast from 'react-native-toast-message';

import { getErrorMessage } from './getErrorMessage';

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message });
}

export function showErrorToast(error) {
  Toast.show({ type: 'error', text1: getErrorMessage(error) });
}
