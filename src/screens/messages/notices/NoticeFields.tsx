import {
  type AudienceOption,
  type Membership,
  type MessageAudience,
  type NoticeInput,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { MultiChoiceField } from '../../../components/forms/MultiChoiceField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Flex';
import type { AppForm } from '../../../hooks/useAppForm';
import { useGetNoticeOptionsQuery } from '../../../services/noticesApi';
import type { Option } from '../../../types/option';
import { CHANNEL_ICONS } from '../messageAppearance';
import { describeAudience, describeRecipientCount } from './describeAudience';
import { useAudienceOption, useAvailableChannels } from './useNoticeOptions';

interface NoticeFieldsProps {
  form: AppForm<NoticeInput>;
  membership: Membership;
}

/** Offline there are no counts, and the only choice is the draft's audience. */
function AudienceField({ form, membership: { organizationId } }: NoticeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data, isError, refetch } = useGetNoticeOptionsQuery(organizationId);
  const audience = useWatch({ control: form.control, name: 'audience' });
  const selected = useAudienceOption(organizationId, audience);

  function toOption(option: AudienceOption): Option<MessageAudience> {
    const description = describeRecipientCount(option.recipientCount);
    return { value: option.audience, label: describeAudience(option), description };
  }

  return (
    <Column gap={8}>
      <SelectField
        form={form}
        name="audience"
        label={t('messages.compose.audience')}
        hint={describeRecipientCount(selected.recipientCount)}
        options={
          data?.audiences.map(toOption) ?? [{ value: audience, label: describeAudience(selected) }]
        }
      />
      {isError && !data && (
        <Notice
          message={t('messages.compose.audiencesUnavailable')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Column>
  );
}

export function NoticeFields({ form, membership }: NoticeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const channels = useAvailableChannels(membership.organizationId);

  return (
    <Column gap={16}>
      {membership.listingStatus !== 'listed' && (
        <Notice tone="warning" message={t('messages.errors.NOTICE_REQUIRES_LISTING')} />
      )}
      <AudienceField form={form} membership={membership} />
      <TextField
        form={form}
        name="subject"
        label={t('messages.compose.subject')}
        nextFieldName="body"
      />
      <TextField
        multiline
        form={form}
        name="body"
        label={t('messages.compose.body')}
        style={{ minHeight: 168 }}
      />
      <MultiChoiceField
        form={form}
        name="channels"
        label={t('messages.compose.channels')}
        hint={t('messages.compose.channelsHint')}
        options={channels.map(channel => ({
          value: channel,
          label: t(`messages.channels.${channel}`),
          icon: CHANNEL_ICONS[channel],
        }))}
      />
    </Column>
  );
}
