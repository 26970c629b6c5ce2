import { getMonthRange, type DateRange } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { PeriodStepper } from '../../../components/common/PeriodStepper';
import { Column } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useFollowedOrganization } from '../../../hooks/useCurrentUser';
import { useExportMonthPdf } from '../../../hooks/useExportMonthPdf';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { useToday } from '../../../hooks/useNow';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetOrganizationQuery } from '../../../services/organizationsApi';
import { getDeviceTimeZone } from '../../../utils/getDeviceTimeZone';
import { MonthTable } from './MonthTable';
import { useMonthTimetable } from './useMonthTimetable';

const MAX_MONTH_OFFSET = 24;
const PLACEHOLDER_ROW_COUNT = 12;

function MonthContent({
  organizationId,
  month,
}: {
  organizationId: string;
  month: DateRange;
}): ReactNode {
  const { t } = useTranslation();
  const query = useMonthTimetable(organizationId, month);
  const placeholder = (
    <LoadingPlaceholder>
      <PlaceholderBlock width={220} height={18} />
      {Array.from({ length: PLACEHOLDER_ROW_COUNT }, (_, index) => (
        <PlaceholderBlock key={index} height={42} />
      ))}
    </LoadingPlaceholder>
  );

  return (
    <QueryView query={query} placeholder={placeholder}>
      {({ timetable, startDate, endDate }) => (
        <>
          {(startDate > month.startDate || endDate < month.endDate) && (
            <Notice
              message={t('prayer.month.storedOnly')}
              action={{ label: t('common.retry'), onPress: query.refetch }}
            />
          )}
          <MonthTable
            key={startDate}
            timetable={timetable}
            startDate={startDate}
            endDate={endDate}
          />
        </>
      )}
    </QueryView>
  );
}

export function PrayerMonthScreen({ route }: RouteScreenProps<'PrayerMonth'>): ReactNode {
  const { organizationId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWide = useIsWide();
  const storedSummary = useFollowedOrganization(organizationId);
  const organization = useGetOrganizationQuery(organizationId).currentData ?? storedSummary;
  const exportMonthPdf = useExportMonthPdf();
  const today = useToday(organization?.timetable.timeZone ?? getDeviceTimeZone());
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonthRange(today, monthOffset);

  const monthStepper = (
    <Column align={isWide ? 'flex-start' : 'stretch'}>
      <PeriodStepper
        label={formatDate(month.startDate, 'monthYear')}
        hasPrevious={monthOffset > -MAX_MONTH_OFFSET}
        hasNext={monthOffset < MAX_MONTH_OFFSET}
        onStep={direction => setMonthOffset(monthOffset + direction)}
      />
    </Column>
  );
  return (
    <Screen
      isScrollable={false}
      title={t('prayer.month.title')}
      subtitle={organization?.name}
      actions={
        organization && [
          {
            icon: 'printer-outline',
            label: t('prayer.month.export'),
            onPress: () => exportMonthPdf(organization, month.startDate),
          },
        ]
      }
      toolbar={monthStepper}
    >
      <MonthContent organizationId={organizationId} month={month} />
    </Screen>
  );
}
