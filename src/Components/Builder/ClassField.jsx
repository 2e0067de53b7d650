import { useState } from 'react';

import { ListCard } from '@/Components/Common/ListCard';
import { Sheet } from '@/Components/Common/Sheet';
import { ClassChoices } from '@/Components/Teacher/ClassChoices';

export function ClassField({ classes, selectedClass, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectClass(classId) {
    onChange(classId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard
        icon="people"
        caption="Class"
        title={selectedClass.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Class" onClose={() => setIsSheetOpen(false)}>
          <ClassChoices classes={classes} value={selectedClass.id} onChange={selectClass} />
        </Sheet>
      )}
    </>
  );
}
