import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import type { AppRecord } from '@/domain/records';
import { useAppDispatch } from '@/store/hooks';
import { deleteRecord, restoreRecord } from '@/store/recordThunks';

/** Returns a function that deletes a record and shows `message` with Undo. */
export function useDeleteWithUndo(): (record: AppRecord, message: string) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (record, message) => {
    dispatch(deleteRecord(record));
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => dispatch(restoreRecord(record)) },
    });
  };
}
