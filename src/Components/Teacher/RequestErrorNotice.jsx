import { Notice } from '@/Components/Common/Notice';
import { getErrorMessage } from '@/utils/getErrorMessage';

/** Renders nothing without an `error`. */
export function RequestErrorNotice({ error }) {
  return <Notice tone="danger">{error && getErrorMessage(error)}</Notice>;
}
