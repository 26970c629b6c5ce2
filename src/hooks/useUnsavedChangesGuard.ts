import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useOverlays';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before the current screen is removed while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
