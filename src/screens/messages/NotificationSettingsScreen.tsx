import {
  MESSAGE_CHANNELS,
  type MessageChannel,
  type NotificationPreference,
  type NotificationPreferences,
} from '@riwaq/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkyTile } from '../../components/artwork/SkyTile';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { VerifyEmailNotice } from '../../components/states/VerifyEmailNotice';
import { useWrite } from '../../hooks/useWrite';
import { useAppServices } from '../../platform/appServices';
import {
  setChannelEnabled,
  useGetNotificationPreferencesQuery,
} from '../../services/notificationPreferencesApi';
import { RemindersSection } from '../reminders/RemindersSection';
import { PushPermissionNotice } from './PushPermissionNotice';

interface PreferenceCardProps {
  preference: NotificationPreference;
  channels: readonly MessageChannel[];
}

function PreferenceCard({ preference, channels }: PreferenceCardProps): ReactNode {
  const { organizationId, organizationName, organizationType, mutedChannels } = preference;
  const { t } = useTranslation();
  const sendWrite = useWrite();
  return (
    <Card padding={0} gap={0} accessibilityLabel={organizationName}>
      <ListRow
        leading={<SkyTile organizationId={organizationId} width={36} />}
        title={organizationName}
        subtitle={t(`common.organizationTypes.${organizationType}`)}
      />
      {channels.map(channel => (
        <Fragment key={channel}>
          <Divider />
          <SwitchRow
            title={t(`messages.channels.${channel}`)}
            value={!mutedChannels.includes(channel)}
            onChange={isEnabled => sendWrite(setChannelEnabled(preference, channel, isEnabled))}
          />
        </Fragment>
      ))}
    </Card>
  );
}

function PreferenceList({ items, isPushAvailable }: NotificationPreferences): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useAppServices();
  if (items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="bell-outline"
        title={t('messages.settings.empty.title')}
        message={t('messages.settings.empty.message')}
        action={{ label: t('messages.empty.action'), to: { screen: 'Mosques' } }}
      />
    );
  }
  return (
    <>
      <AppText color="secondary">{t('messages.settings.explanation')}</AppText>
      {isPushAvailable && pushGateway ? (
        <PushPermissionNotice />
      ) : (
        <Notice icon="email-check-outline" message={t('messages.settings.pushUnavailable')} />
      )}
      <Grid wideColumnCount={2}>
        {items.map(preference => (
          <PreferenceCard
            key={preference.organizationId}
            preference={preference}
            channels={isPushAvailable ? MESSAGE_CHANNELS : ['email']}
          />
        ))}
      </Grid>
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetNotificationPreferencesQuery();
  return (
    <Screen title={t('messages.settings.title')} onRefresh={query.refetch}>
      <VerifyEmailNotice />
      <RemindersSection />
      <Section title={t('messages.settings.notices')}>
        <QueryView
          isCompact
          query={query}
          placeholder={<LoadingPlaceholder shape="cards" wideColumnCount={2} />}
        >
          {preferences => <PreferenceList {...preferences} />}
        </QueryView>
      </Section>
    </Screen>
  );
}
