import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../platform/appServices';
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

/** Asks before a browser tab closes or reloads while `hasUnsavedChanges` is true. */
export function useUnloadGuard(hasUnsavedChanges: boolean): void {
  const { browserTab } = useAppServices();
  useEffect(
    () => (hasUnsavedChanges ? browserTab?.preventUnload() : undefined),
    [browserTab, hasUnsavedChanges],
  );
}

/** Asks before the current screen is removed while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  useUnloadGuard(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
