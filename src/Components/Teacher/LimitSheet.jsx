import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Notice } from '@/Components/Common/Notice';
import { Sheet } from '@/Components/Common/Sheet';
import { getErrorMessage } from '@/utils/getErrorMessage';

export function isLimitError(error) {
  return ['class_limit_reached', 'assignment_limit_reached'].includes(error?.code);
}

/** Explains the limit with the error `code`, and leads to the Paywall. */
export function LimitSheet({ code, isDraftSaved, onClose }) {
  const navigation = useNavigation();

  function openPaywall() {
    onClose();
    navigation.navigate('Paywall');
  }

  return (
    <Sheet title="You’ve reached the free limit" onClose={onClose}>
      <AppText color="textMuted">{getErrorMessage({ code })}</AppText>
      {isDraftSaved && (
        <Notice tone="success" icon="checkmark-circle">
          Your draft is saved.
        </Notice>
      )}
      <Button label="See plans" onPress={openPaywall} />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
