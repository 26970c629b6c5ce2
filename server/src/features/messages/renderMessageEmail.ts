import type { Language } from '@riwaq/core';
import type { Email } from '../../email/mailer';
import { renderEmail } from '../../email/renderEmail';
import type { ServerContext } from '../../serverContext';
import type { Delivery } from './deliveryQueries';
import { buildUnsubscribeUrl } from './unsubscribeLinks';

interface EmailLabels {
  open: string;
  personalFooter: string;
  broadcastFooter: string;
  unsubscribe: string;
}

const EMAIL_LABELS: Record<Language, EmailLabels> = {
  en: {
    open: 'Open in Riwaq',
    personalFooter: 'This notice is for you personally. It is also in your Riwaq inbox.',
    broadcastFooter: 'You get this notice because you follow or belong to its sender on Riwaq.',
    unsubscribe: 'Unsubscribe',
  },
  ar: {
    open: 'افتح في رواق',
    personalFooter: 'هذا الإشعار موجّه إليك شخصيًا، وتجده أيضًا في رسائلك على رواق.',
    broadcastFooter: 'وصلك هذا الإعلان لأنك تتابع الجهة المرسِلة أو تنتمي إليها على رواق.',
    unsubscribe: 'إلغاء الاشتراك',
  },
};

export function renderMessageEmail(context: ServerContext, delivery: Delivery): Email {
  const { messageId, userId, organizationId, language, linkPath } = delivery;
  const labels = EMAIL_LABELS[language];
  const content = {
    ...delivery.text,
    language,
    senderName: delivery.organizationName ?? undefined,
    action: { label: labels.open, url: context.publicUrl + (linkPath ?? `/messages/${messageId}`) },
  };
  if (!delivery.isBroadcast || !organizationId) {
    return { to: delivery.email, ...renderEmail({ ...content, footer: labels.personalFooter }) };
  }

  const unsubscribeUrl = buildUnsubscribeUrl(context, { organizationId, userId });
  return {
    to: delivery.email,
    ...renderEmail({
      ...content,
      footer: labels.broadcastFooter,
      footerLink: { label: labels.unsubscribe, url: unsubscribeUrl },
    }),
    // RFC 8058.
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
