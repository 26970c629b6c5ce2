import { countDaysBetween, type Assignment } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { toReaderParams } from '../../../tools/quran/readerParams';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { KIND_APPEARANCES } from '../assignmentAppearance';
import { describeCycle, formatAssignmentTitle } from '../assignmentTexts';

/** For a RowGroup. A passage links to the Quran reader. */
export function UpcomingAssignmentRow({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const { organizationId, passage, description, dueDate } = assignment;
  const dayCount = countDaysBetween(useSchoolToday(organizationId), dueDate);
  const dueText =
    [t('lessons.dueToday'), t('lessons.dueTomorrow')][dayCount] ??
    t('lessons.dueOn', { date: formatDate(dueDate, dayCount < 7 ? 'weekday' : 'dayMonth') });

  return (
    <ListRow
      {...KIND_APPEARANCES[assignment.kind]}
      title={formatAssignmentTitle(assignment, language)}
      subtitle={joinDetails(describeCycle(assignment), dueText)}
      trailing={
        passage && (
          <AppText variant="caption" weight="bold" color="primary">
            {t('lessons.read')}
          </AppText>
        )
      }
      to={
        passage
          ? {
              screen: 'QuranReader',
              params: toReaderParams({ surah: passage.surah, ayah: passage.ayahFrom }),
            }
          : undefined
      }
    >
      {description ? <AppText variant="caption">{description}</AppText> : null}
    </ListRow>
  );
}
