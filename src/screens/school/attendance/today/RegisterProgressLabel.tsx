import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import type { RegisterProgress } from './useRegisterProgress';

const APPEARANCES = {
  due: { tone: 'primary' },
  queued: { tone: 'warning', icon: 'cloud-upload-outline' },
  taken: { tone: 'success', icon: 'check' },
} as const;

export function RegisterProgressLabel({ progress }: { progress: RegisterProgress }): ReactNode {
  const { t } = useTranslation();
  return <StatusLabel {...APPEARANCES[progress]} label={t(`attendance.progress.${progress}`)} />;
}
