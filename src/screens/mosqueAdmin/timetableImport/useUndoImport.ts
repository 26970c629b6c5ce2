import { useTranslation } from 'react-i18next';
import { useConfirm, useSnackbar } from '../../../hooks/useOverlays';
import { useUndoTimetableImportMutation } from '../../../services/timetableImportApi';

/** The returned function asks first, and resolves to whether the import was undone. */
export function useUndoImport(organizationId: string): (importId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [undoImport] = useUndoTimetableImportMutation();

  return async importId => {
    const isConfirmed = await requestConfirmation({
      title: t('timetableImport.undo.title'),
      message: t('timetableImport.undo.message'),
      confirmLabel: t('timetableImport.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await undoImport({ organizationId, importId }).unwrap();
      showSnackbar({ message: t('timetableImport.undo.done') });
    }
    return isConfirmed;
  };
}
