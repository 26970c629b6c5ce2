import type { Interview } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { cancelInterview } from '../../../services/interviewsApi';
import { useInterviewFormatters } from './useInterviewFormatters';

/** Asks first. `onCancelled` runs once the cancellation is saved or queued. */
export function useCancelInterview(
  interview: Interview,
  onCancelled?: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const { formatStart } = useInterviewFormatters(interview.organizationId);
  const sendConfirmedWrite = useConfirmedWrite();
  return () =>
    sendConfirmedWrite({
      title: t('interviews.cancel.title'),
      message: t('interviews.cancel.message', { time: formatStart(interview) }),
      confirmLabel: t('interviews.cancel.action'),
      cancelLabel: t('interviews.cancel.keep'),
      write: cancelInterview(interview),
      savedMessage: t('interviews.cancel.done'),
      onSent: onCancelled,
    });
}
