import { Notice } from '@/Components/Common/Notice';
import { useJoinLink } from '@/hooks/useJoinLink';

export function JoinLinkNotice() {
  const { code } = useJoinLink();
  return (
    <Notice tone="info" icon="people">
      {code && `Sign in or create an account to join the class with the code ${code}.`}
    </Notice>
  );
}
