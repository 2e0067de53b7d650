import { useState } from 'react';

import { ConfirmMutationSheet } from '@/Components/Common/ConfirmMutationSheet';
import { ListCard } from '@/Components/Common/ListCard';
import { useExportData } from '@/hooks/useProfile';

function ExportDataSheet({ onClose }) {
  return (
    <ConfirmMutationSheet
      title="Export my data"
      message="We’ll put everything that Secantly holds about you in one JSON file. It’s personal, so keep it somewhere private."
      confirmLabel="Save or share the file"
      variant="primary"
      mutation={useExportData()}
      onClose={onClose}
    />
  );
}

export function ExportDataCard() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard
        icon="document-text"
        tone="info"
        title="Export my data"
        subtitle="A copy of everything we hold"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportDataSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
