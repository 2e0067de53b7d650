import { getErrorMessage } from '@/utils/getErrorMessage';

import { Notice } from './Notice';

/** Renders nothing without an `error`. */
export function RequestErrorNotice({ error }) {
  return <Notice tone="danger">{error && getErrorMessage(error)}</Notice>;
}
