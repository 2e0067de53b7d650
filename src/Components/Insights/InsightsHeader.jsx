import { useState } from 'react';

import { IconButton } from '@/Components/Common/IconButton';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { AssignmentMenu } from '@/Components/Teacher/AssignmentMenu';
import { formatAssignmentCaption } from '@/Components/Teacher/assignmentText';
import { useIsOnline } from '@/hooks/useAccount';

export function InsightsHeader({ query, onBack }) {
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { assignment } = query.data;
  return (
    <>
      <ScreenHeader
        caption={formatAssignmentCaption(assignment)}
        title={assignment.title}
        onBack={onBack}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label="Assignment options"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <OfflineNotice query={query} />
      {isOnline && query.error?.status && <RequestErrorNotice error={query.error} />}
      {isMenuOpen && (
        <AssignmentMenu assignment={assignment} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
