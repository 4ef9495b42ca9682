import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import type { CoolingEntry, Item } from '@/domain/records';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';

interface DeleteButtonProps {
  record: Item | CoolingEntry;
  label: string;
  confirmationMessage: string;
  onDeleted(): void;
}

/** Deletes an editor's record after a confirmation, and offers Undo. */
export function DeleteButton({
  record,
  label,
  confirmationMessage,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteWithUndo(record, t('editor.deleted', { name: record.name }));
    onDeleted();
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('editor.deleteTitle', { name: record.name })}
          message={confirmationMessage}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
