import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Sheet } from '@/Components/Common/Sheet';
import { Column } from '@/Components/Common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const TITLE = 'Wrong angles';

/** The misconception of each wrong angle. Large text would cover the question, so it gets a sheet. */
export function AngleNotes({ notes }) {
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lines = notes.map((note) => (
    <AppText key={note} variant="label" color="primaryText">
      {note}
    </AppText>
  ));

  if (!isLargeText) return <Column gap="xs">{lines}</Column>;
  return (
    <>
      <Button label={TITLE} variant="link" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          {lines}
        </Sheet>
      )}
    </>
  );
}
