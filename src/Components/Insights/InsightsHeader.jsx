import { useState } from 'react';

import { Badge } from '@/Components/Common/Badge';
import { IconButton } from '@/Components/Common/IconButton';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Row } from '@/Components/Common/Stack';
import { AssignmentMenu } from '@/Components/Teacher/AssignmentMenu';
import { formatAssignmentCaption } from '@/Components/Teacher/assignmentText';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { useIsOnline } from '@/hooks/useAccount';

export function InsightsHeader({ query, onBack }) {
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { assignment } = query.data;
  const isLive = isOnline && !query.error && assignment.state === 'published';
  return (
    <>
      <ScreenHeader
        caption={formatAssignmentCaption(assignment)}
        title={assignment.title}
        onBack={onBack}
        action={
          <Row gap="xs">
            {isLive && <Badge tone="success" label="Live" />}
            <IconButton
              icon="ellipsis-horizontal"
              label="Assignment options"
              onPress={() => setIsMenuOpen(true)}
            />
          </Row>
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
