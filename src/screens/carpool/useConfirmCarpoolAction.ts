import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useOverlays';

type DestructiveAction = 'close' | 'delete' | 'reject' | 'withdraw';

export function useConfirmCarpoolAction(): (action: DestructiveAction) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return action =>
    requestConfirmation({
      title: t(`carpool.${action}.title`),
      message: t(`carpool.${action}.message`),
      confirmLabel: t(`carpool.${action}.label`),
      isDestructive: true,
    });
}
