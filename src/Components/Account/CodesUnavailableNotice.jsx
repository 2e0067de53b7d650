import { Notice } from '@/Components/Common/Notice';
import { getErrorMessage } from '@/utils/getErrorMessage';

export function CodesUnavailableNotice() {
  return <Notice tone="info">{getErrorMessage({ code: 'codes_unavailable' })}</Notice>;
}
