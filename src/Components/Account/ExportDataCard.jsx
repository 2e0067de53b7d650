import { useState } from 'react';

import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { ListCard } from '@/Components/Common/ListCard';
import { Notice } from '@/Components/Common/Notice';
import { useExportData } from '@/hooks/useProfile';
import { getErrorMessage } from '@/utils/getErrorMessage';

function ExportDataSheet({ onClose }) {
  const exportData = useExportData();
  return (
    <ConfirmSheet
      title="Export my data"
      message="We’ll put everything that Secantly holds about you in one JSON file. It’s personal, so keep it somewhere private."
      confirmLabel="Save or share the file"
      variant="primary"
      isLoading={exportData.isPending}
      onConfirm={() => exportData.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Notice tone="danger">{exportData.error && getErrorMessage(exportData.error)}</Notice>
    </ConfirmSheet>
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
