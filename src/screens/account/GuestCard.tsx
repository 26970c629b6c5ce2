import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column, Row } from '../../components/layout/Flex';
import { useOpenSignIn } from '../../navigation/useAppNavigation';
import { GradientCard } from './GradientCard';

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();
  return (
    <GradientCard>
      <Column gap={4}>
        <AppText variant="subtitle" weight="extrabold" color="onSky">
          {t('account.guestTitle')}
        </AppText>
        <AppText color="onSky">{t('auth.invitation.message')}</AppText>
      </Column>
      <Row isWrapping>
        <Button
          isExpanded
          variant="secondary"
          label={t('auth.signIn')}
          onPress={() => openSignIn()}
        />
        <Button
          isExpanded
          variant="tinted"
          label={t('auth.signUp')}
          onPress={() => openSignIn('SignUp')}
        />
      </Row>
    </GradientCard>
  );
}
