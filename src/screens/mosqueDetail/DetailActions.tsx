import type { OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/layout/Flex';
import { useConfirmedWrite } from '../../hooks/useConfirmedWrite';
import { useCurrentUser, useFollowedOrganization } from '../../hooks/useCurrentUser';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { useWrite } from '../../hooks/useWrite';
import {
  followOrganization,
  setHomeMosque,
  unfollowOrganization,
} from '../../services/currentUserApi';
import { openDirections } from '../../utils/openDirections';

const BUTTON_LAYOUT = { isCompact: true, isExpanded: true };

export function DetailActions({ organization }: { organization: OrganizationSummary }): ReactNode {
  const { t } = useTranslation();
  const sendConfirmedWrite = useConfirmedWrite();
  const sendWrite = useWrite();
  const { id, name, type } = organization;
  const isHome = useCurrentUser()?.homeMosqueId === id;
  const isFollowed = useFollowedOrganization(id) !== undefined;
  const startFollowing = useSignedInAction(`follow:${id}`, () =>
    sendWrite(followOrganization(organization), t('finder.detail.followed', { name })),
  );
  const setAsHome = useSignedInAction(`setHome:${id}`, () =>
    sendWrite(setHomeMosque(organization), t('finder.detail.homeSet', { name })),
  );

  function stopFollowing(): Promise<void> {
    return sendConfirmedWrite({
      title: t('finder.detail.unfollow.title', { name }),
      message: isHome
        ? t('finder.detail.unfollow.homeMessage')
        : t('finder.detail.unfollow.message'),
      confirmLabel: t('finder.detail.unfollow.confirm'),
      write: unfollowOrganization(organization),
      savedMessage: t('finder.detail.unfollowed', { name }),
    });
  }

  return (
    <Row isWrapping>
      {isFollowed ? (
        <Button
          {...BUTTON_LAYOUT}
          variant="tinted"
          label={t('finder.following')}
          onPress={stopFollowing}
        />
      ) : (
        <Button
          {...BUTTON_LAYOUT}
          icon="plus"
          label={t('finder.detail.follow')}
          onPress={startFollowing}
        />
      )}
      {isHome && (
        <Button
          {...BUTTON_LAYOUT}
          variant="tinted"
          icon="home"
          label={t('finder.detail.yourHome')}
          to={{ screen: 'Home' }}
        />
      )}
      {!isHome && type === 'mosque' && (
        <Button
          {...BUTTON_LAYOUT}
          variant="secondary"
          icon="home-outline"
          label={t('finder.detail.setHome')}
          onPress={setAsHome}
        />
      )}
      <Button
        {...BUTTON_LAYOUT}
        variant="secondary"
        icon="directions"
        label={t('finder.detail.directions')}
        onPress={() => openDirections(organization)}
      />
    </Row>
  );
}
