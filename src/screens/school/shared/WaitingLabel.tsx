import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/common/StatusLabel';

/** Marks a queued write that the server has yet to accept. */
export function WaitingLabel(): ReactNode {
  const { t } = useTranslation();
  return <StatusLabel tone="warning" icon="timer-sand" label={t('sync.waiting')} />;
}
