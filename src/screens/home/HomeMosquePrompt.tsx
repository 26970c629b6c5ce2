import type { OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/layout/Flex';
import { TextBlock } from '../../components/layout/TextBlock';
import { useWrite } from '../../hooks/useWrite';
import { setHomeMosque } from '../../services/currentUserApi';

/** For a user without a home mosque. Offers `followedMosque`, or else the finder. */
export function HomeMosquePrompt({
  followedMosque,
}: {
  followedMosque: OrganizationSummary | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const name = followedMosque?.name;
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="mosque" />
        <TextBlock>
          <AppText role="heading" aria-level={2} weight="bold">
            {t('home.welcome.title')}
          </AppText>
          <AppText variant="caption" color="secondary">
            {followedMosque ? t('home.homePrompt', { name }) : t('home.welcome.message')}
          </AppText>
        </TextBlock>
      </Row>
      {followedMosque ? (
        <Button
          icon="home-outline"
          label={t('finder.detail.setHome')}
          onPress={() =>
            sendWrite(setHomeMosque(followedMosque), t('finder.detail.homeSet', { name }))
          }
        />
      ) : (
        <Button icon="magnify" label={t('home.welcome.action')} to={{ screen: 'Mosques' }} />
      )}
    </Card>
  );
}
