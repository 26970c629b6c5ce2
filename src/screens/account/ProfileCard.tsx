import type { CurrentUser } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { CurrentUserAvatar } from '../../components/common/CurrentUserAvatar';
import { IconButton } from '../../components/common/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { QueryView } from '../../components/states/QueryView';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useGetCurrentUserQuery } from '../../services/currentUserApi';
import { GradientCard } from './GradientCard';
import { NameSheet } from './NameSheet';

function ProfileSummary({ user }: { user: CurrentUser }): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isCompact = useIsCompact();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <GradientCard>
      <Row gap={12}>
        {!isCompact && <CurrentUserAvatar isOnSky size={60} />}
        <Column isExpanded gap={2}>
          {isPremium && (
            <AppText variant="label" color="onSky">
              {t('premium.supporter')}
            </AppText>
          )}
          <AppText variant="subtitle" weight="extrabold" color="onSky">
            {user.name}
          </AppText>
          <AppText variant="caption" color="onSky">
            {user.email}
          </AppText>
        </Column>
        <IconButton
          variant="onSky"
          icon="pencil-outline"
          label={t('account.name.title')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <NameSheet currentName={user.name} onClose={() => setIsEditing(false)} />}
    </GradientCard>
  );
}

export function ProfileCard(): ReactNode {
  return (
    <QueryView isCompact query={useGetCurrentUserQuery()}>
      {user => <ProfileSummary user={user} />}
    </QueryView>
  );
}
