import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { useSnackbar } from '../../../hooks/useOverlays';
import { useWrite } from '../../../hooks/useWrite';
import type { WriteThunk } from '../../../store/writeQueue/submitWrite';

/** A sheet's Remove button, which offers undo. Undefined while `storedItem` is, as for a new one. */
export function useRemoveAction<Item>(
  storedItem: Item | undefined,
  createWrite: (storedItem: Item, replacement: Item | null) => WriteThunk,
  onClose: () => void,
): ButtonProps | undefined {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  if (!storedItem) {
    return undefined;
  }
  return {
    label: t('common.remove'),
    variant: 'danger',
    async onPress() {
      const { status } = await sendWrite(createWrite(storedItem, null));
      onClose();
      showSnackbar({
        message: status === 'saved' ? t('timetable.rules.removed') : t('sync.queued'),
        action: {
          label: t('common.undo'),
          onPress: () => sendWrite(createWrite(storedItem, storedItem)),
        },
      });
    },
  };
}
