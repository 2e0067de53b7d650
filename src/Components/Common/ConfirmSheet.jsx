import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before an action. `variant` is the confirming button's. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  isLoading,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Button label={confirmLabel} variant={variant} isLoading={isLoading} onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
