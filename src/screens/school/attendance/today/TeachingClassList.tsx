import { formatSectionName, type TeachingClass } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { toSheetDestination } from '../toSheetDestination';
import { RegisterProgressLabel } from './RegisterProgressLabel';
import { useRegisterProgress } from './useRegisterProgress';

interface TeachingClassListProps {
  classes: TeachingClass[];
  /** True for a later date, whose registers cannot be taken yet. */
  isUpcoming?: boolean;
}

export function TeachingClassList({
  classes,
  isUpcoming = false,
}: TeachingClassListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const getProgress = useRegisterProgress();

  return (
    <RowGroup>
      {classes.map(teachingClass => {
        const { registerKey, slot, isSubstitution } = teachingClass;
        const hasRegister = teachingClass.canRecord && !isUpcoming;
        const ownIcon = slot ? 'book-open-variant-outline' : 'clipboard-check-outline';
        const ownTone = slot ? 'info' : 'success';
        return (
          <ListRow
            key={slot?.id ?? registerKey.sectionId}
            icon={isSubstitution ? 'account-switch-outline' : ownIcon}
            tone={isSubstitution ? 'warning' : ownTone}
            title={formatSectionName(teachingClass)}
            subtitle={joinDetails(
              slot && formatTime(slot.startTime),
              slot?.subjectName ?? t('attendance.dailyRegister'),
              isSubstitution && t('attendance.today.covering'),
            )}
            trailing={hasRegister && <RegisterProgressLabel progress={getProgress(registerKey)} />}
            to={hasRegister ? toSheetDestination(registerKey) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
