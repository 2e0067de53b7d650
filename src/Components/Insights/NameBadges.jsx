import { useState } from 'react';

import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { Column, Row } from '@/Components/Common/Stack';

/** The names of `students`. Those after the first `initialCount` appear on request. */
export function NameBadges({ students, tone, initialCount }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleStudents = isExpanded ? students : students.slice(0, initialCount);
  const hiddenCount = students.length - visibleStudents.length;
  return (
    <Column>
      <Row gap="xs" wraps>
        {visibleStudents.map(({ id, name }) => (
          <Badge key={id} tone={tone} label={name} />
        ))}
      </Row>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
