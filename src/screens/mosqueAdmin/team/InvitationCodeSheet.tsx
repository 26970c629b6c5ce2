import { buildInvitationUrl, formatInvitationCode, type Role } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Sheet } from '../../../components/overlays/Sheet';
import { useSharing } from '../../../hooks/useSharing';
import { useAppServices } from '../../../platform/appServices';
import { RoleLabel } from './RoleLabel';

interface InvitationCodeSheetProps {
  code: string;
  role: Role;
  organizationName: string;
  onClose: () => void;
}

export function InvitationCodeSheet({
  code,
  role,
  organizationName,
  onClose,
}: InvitationCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shareText, copyText } = useSharing();
  const url = buildInvitationUrl(useAppServices().serverUrl, code);
  const formattedCode = formatInvitationCode(code);
  const text = t('team.code.shareText', { organizationName, code: formattedCode });

  return (
    <Sheet
      title={t('team.code.title')}
      subtitle={organizationName}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon="content-copy"
            label={t('common.copy')}
            onPress={() => copyText(formattedCode)}
          />
          <Button
            isExpanded
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareText({ text, url })}
          />
        </>
      }
    >
      <Card padding={24} style={{ alignItems: 'center' }}>
        <IconTile icon="key-outline" size={52} />
        <AppText selectable isNumeric variant="title" align="center" style={{ letterSpacing: 3 }}>
          {formattedCode}
        </AppText>
        <RoleLabel role={role} />
      </Card>
      <AppText color="secondary" align="center">
        {t('team.code.instructions')}
      </AppText>
    </Sheet>
  );
}
