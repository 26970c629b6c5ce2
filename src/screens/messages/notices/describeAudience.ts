import { ROLES, type AudienceDescription } from '@riwaq/core';
import { t } from 'i18next';

export function describeAudience({ audience, audienceName }: AudienceDescription): string {
  if (audience === 'followers' || audience === 'school_all') {
    return t(`messages.audiences.${audience}`);
  }
  const role = ROLES.find(candidate => audience === `role:${candidate}`);
  return role ? t(`messages.audiences.${role}`) : (audienceName ?? t('messages.audiences.class'));
}

export function describeRecipientCount(count: number | null): string | undefined {
  return count === null ? undefined : t('messages.recipientCount', { count });
}
