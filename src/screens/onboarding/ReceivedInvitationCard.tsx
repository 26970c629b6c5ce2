import type { ReceivedInvitation } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SkyBackground } from '../../components/artwork/SkyBackground';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Column, Row } from '../../components/layout/Flex';
import { VerifyEmailNotice } from '../../components/states/VerifyEmailNotice';
import { useRedeemInvitationMutation } from '../../services/teamApi';
import { useOpenPortal } from './useOpenPortal';

interface ReceivedInvitationCardProps {
  code: string;
  invitation: ReceivedInvitation;
}

export function ReceivedInvitationCard({
  code,
  invitation,
}: ReceivedInvitationCardProps): ReactNode {
  const { t } = useTranslation();
  const openPortal = useOpenPortal();
  const [redeemInvitation] = useRedeemInvitationMutation();
  const { organizationName, inviterName, role, status, needsConfirmation } = invitation;

  async function acceptInvitation(): Promise<void> {
    const redeemedInvitation = await redeemInvitation(code).unwrap();
    if (redeemedInvitation.status === 'accepted') {
      await openPortal(invitation);
    }
  }

  return (
    <Card padding={0} gap={0}>
      <View style={{ height: 170 }}>
        <SkyBackground period="dusk" />
      </View>
      <Column gap={16} style={{ padding: 20 }}>
        <Column gap={8}>
          <AppText color="secondary">
            {inviterName ? t('team.join.invitedBy', { name: inviterName }) : t('team.join.invited')}
          </AppText>
          <AppText variant="title">{organizationName}</AppText>
          <Row>
            <StatusLabel
              tone="primary"
              icon="account-key-outline"
              label={t(`common.roles.${role}`)}
            />
          </Row>
          <AppText color="secondary">{t(`team.roleDescriptions.${role}`)}</AppText>
        </Column>
        {status === 'open' && needsConfirmation && <VerifyEmailNotice />}
        {status === 'open' && (
          <Button
            label={needsConfirmation ? t('team.join.request') : t('team.join.accept')}
            onPress={acceptInvitation}
          />
        )}
        {status === 'redeemed' && (
          <>
            <Notice tone="warning" icon="timer-sand" message={t('team.join.waiting')} />
            <Button variant="secondary" label={t('navigation.goHome')} to={{ screen: 'Home' }} />
          </>
        )}
        {status === 'accepted' && (
          <>
            <Notice tone="success" icon="check-circle-outline" message={t('team.join.accepted')} />
            <Button label={t('team.join.openPortal')} onPress={() => openPortal(invitation)} />
          </>
        )}
      </Column>
    </Card>
  );
}
