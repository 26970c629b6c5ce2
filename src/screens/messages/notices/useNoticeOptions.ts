import {
  MESSAGE_CHANNELS,
  type AudienceDescription,
  type MessageAudience,
  type MessageChannel,
} from '@riwaq/core';
import { useGetNoticeOptionsQuery } from '../../../services/noticesApi';

/** `recipientCount` is null until the options have loaded, which offline they do not. */
export function useAudienceOption(
  organizationId: string,
  audience: MessageAudience,
): AudienceDescription & { recipientCount: number | null } {
  const { data } = useGetNoticeOptionsQuery(organizationId);
  const option = data?.audiences.find(candidate => candidate.audience === audience);
  return option ?? { audience, audienceName: null, recipientCount: data ? 0 : null };
}

export function useAvailableChannels(organizationId: string): readonly MessageChannel[] {
  const { data } = useGetNoticeOptionsQuery(organizationId);
  return data?.isPushAvailable === false ? ['email'] : MESSAGE_CHANNELS;
}
