import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { SupporterMark } from '../../components/common/SupporterMark';
import { Column, Row } from '../../components/layout/Flex';
import { useIsPremium } from '../../hooks/useIsPremium';

export function PremiumLinkCard(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Card to={{ screen: 'Premium' }} style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Row gap={12}>
        <SupporterMark size={44} />
        <Column isExpanded gap={2}>
          <AppText variant="heading">{t('premium.title')}</AppText>
          <AppText variant="caption" color="secondary">
            {isPremium ? t('premium.manageHint') : t('premium.joinHint')}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="secondary" />
      </Row>
    </Card>
  );
}
