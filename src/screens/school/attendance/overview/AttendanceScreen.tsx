import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { useMembership } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { MonthStepper } from '../MonthStepper';
import { useDateParam } from '../useDateParam';
import { DayRegisters } from './DayRegisters';
import { MonthRegisters } from './MonthRegisters';

const VIEWS = ['day', 'month'] as const;

export function AttendanceScreen({ route }: RouteScreenProps<'Attendance'>): ReactNode {
  const { organizationId, sectionId, subjectId } = route.params;
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const today = useSchoolToday(organizationId);
  const date = useDateParam(organizationId, route.params.date);
  const view = route.params.view === 'month' ? 'month' : 'day';

  return (
    <Screen
      isScrollable={false}
      title={t('attendance.title')}
      subtitle={useMembership(organizationId).organizationName}
      toolbar={
        <Grid wideColumnCount={3}>
          <SegmentedControl
            accessibilityLabel={t('common.view')}
            options={VIEWS.map(value => ({ value, label: t(`attendance.views.${value}`) }))}
            value={view}
            onChange={value => setParams({ view: value })}
          />
          {view === 'month' && (
            <MonthStepper
              date={date}
              today={today}
              onChange={value => setParams({ date: value })}
            />
          )}
        </Grid>
      }
    >
      {view === 'day' ? (
        <DayRegisters organizationId={organizationId} date={date} />
      ) : (
        <MonthRegisters
          organizationId={organizationId}
          date={date}
          sectionId={sectionId}
          subjectId={subjectId}
        />
      )}
    </Screen>
  );
}
