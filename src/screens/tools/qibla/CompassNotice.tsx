import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import type { CompassStatus } from './useCompass';

const NOTICE_ICONS = {
  uncalibrated: 'infinity',
  unavailable: 'compass-outline',
  denied: 'lock-outline',
} as const;

interface CompassNoticeProps {
  status: CompassStatus;
  onRequestAccess: () => Promise<void>;
}

export function CompassNotice({ status, onRequestAccess }: CompassNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'starting' || status === 'accurate') {
    return null;
  }
  if (status === 'gestureRequired') {
    return (
      <Button
        icon="compass-outline"
        label={t('tools.qibla.enableCompass')}
        onPress={onRequestAccess}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        tone="info"
        icon={NOTICE_ICONS[status]}
        title={t(`tools.qibla.${status}.title`)}
        subtitle={t(`tools.qibla.${status}.message`)}
      />
    </RowGroup>
  );
}
