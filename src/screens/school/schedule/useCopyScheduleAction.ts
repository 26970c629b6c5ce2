import type { Term } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import type { HeaderAction } from '../../../components/layout/ScreenHeader';
import { useConfirm, useSnackbar } from '../../../hooks/useOverlays';
import { useWrite } from '../../../hooks/useWrite';
import { copySchedule } from '../../../services/scheduleApi';
import { joinDetails } from '../../../utils/joinDetails';

/** Copies the previous term's timetable into `term`. Undefined for the school's first term. */
export function useCopyScheduleAction(
  organizationId: string,
  terms: Term[],
  term: Term,
): HeaderAction | undefined {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const sendWrite = useWrite();
  const previousTerm = terms[terms.indexOf(term) - 1];

  async function confirmCopy(sourceTerm: Term): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('schedule.copy.question', { name: sourceTerm.name }),
      message: t('schedule.copy.message', { name: term.name }),
      confirmLabel: t('common.copy'),
    });
    if (!isConfirmed) {
      return;
    }
    const outcome = await sendWrite(
      copySchedule({ organizationId, termId: term.id }, sourceTerm),
      t('common.copied'),
    );
    if (outcome.status === 'saved' && outcome.response) {
      const { copiedCount, skippedCount } = outcome.response;
      showSnackbar({
        message: joinDetails(
          t('schedule.copy.copied', { count: copiedCount }),
          skippedCount > 0 && t('schedule.copy.skipped', { total: skippedCount }),
        ),
      });
    }
  }

  return (
    previousTerm && {
      icon: 'content-copy',
      label: t('schedule.copy.action'),
      onPress: () => confirmCopy(previousTerm),
    }
  );
}
