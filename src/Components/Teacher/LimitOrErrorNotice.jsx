import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';

import { isLimitError, LimitSheet } from './LimitSheet';

/** Shows a plan-limit `error` as a `LimitSheet`, which takes the other props, and any other inline. */
export function LimitOrErrorNotice({ error, ...sheetProps }) {
  if (isLimitError(error)) return <LimitSheet code={error.code} {...sheetProps} />;
  return <RequestErrorNotice error={error} />;
}
