import {
  findHoliday,
  isSectionMeetingDate,
  type RegisterKey,
  type TeachingSchool,
} from '@riwaq/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { Column } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { EmptyState } from '../../../../components/states/EmptyState';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useFittingColumnCount } from '../../../../hooks/useFittingColumnCount';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useListTakenRegistersQuery } from '../../../../services/attendanceApi';
import { selectIsOffline } from '../../../../store/connectionSlice';
import { useAppSelector } from '../../../../store/storeHooks';
import { NoSectionsState } from '../../shared/NoSectionsState';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { useTeachingSchool } from '../../shared/useTeachingSchool';
import { WeekPicker } from '../../shared/WeekPicker';
import { ConflictNotice } from '../ConflictNotice';
import { DayTotalsCard } from './DayTotalsCard';
import { listSectionRegisters, type SectionRegisters } from './sectionRegisters';
import { SectionRegistersCard } from './SectionRegistersCard';

const MIN_COLUMN_WIDTH = 440;

function splitIntoRows(sections: SectionRegisters[], columnCount: number): SectionRegisters[][] {
  return Array.from({ length: Math.ceil(sections.length / columnCount) }, (_, rowIndex) =>
    sections.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function DayRegisters({
  organizationId,
  date,
}: Pick<RegisterKey, 'organizationId' | 'date'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const isWide = useIsWide();
  const today = useSchoolToday(organizationId);
  const isOffline = useAppSelector(selectIsOffline);
  const schoolQuery = useTeachingSchool(organizationId);
  const registersQuery = useListTakenRegistersQuery({ organizationId, date });
  const hasLoadedCounts = registersQuery.currentData !== undefined;
  const columnCount = useFittingColumnCount(MIN_COLUMN_WIDTH, 3);

  function renderHeader(school: TeachingSchool, sections: SectionRegisters[]): ReactElement {
    const hasTotals = isWide
      ? hasLoadedCounts && sections.length > 0
      : sections.filter(({ counts }) => counts).length > 1;
    return (
      <Column>
        <Grid wideColumnCount={2}>
          <WeekPicker
            date={date}
            today={today}
            maxDate={today}
            hasClasses={dayDate =>
              school.sections.some(({ id }) => isSectionMeetingDate(school, id, dayDate))
            }
            onChange={value => setParams({ date: value })}
          />
          {hasTotals && <DayTotalsCard sections={sections} />}
          {isWide && !hasLoadedCounts && registersQuery.isFetching && (
            <BlocksPlaceholder heights={[116]} />
          )}
        </Grid>
        <ConflictNotice />
        {registersQuery.isError && !isOffline && (
          <Notice
            tone="danger"
            message={t('attendance.countsFailed')}
            action={{ label: t('common.retry'), onPress: registersQuery.refetch }}
          />
        )}
      </Column>
    );
  }

  function renderSections(school: TeachingSchool): ReactNode {
    const holiday = findHoliday(school.holidays, date);
    const sections = holiday
      ? []
      : listSectionRegisters(school, date, registersQuery.currentData ?? []);
    return (
      <VirtualList
        appearance="cards"
        items={splitIntoRows(sections, columnCount)}
        getKey={row => row.map(({ section }) => section.id).join()}
        renderItem={row => (
          <Grid columnCount={columnCount}>
            {row.map(item => (
              <SectionRegistersCard
                {...item}
                key={item.section.id}
                hasLoadedCounts={hasLoadedCounts}
              />
            ))}
          </Grid>
        )}
        header={renderHeader(school, sections)}
        emptyState={
          holiday ? (
            <EmptyState
              icon="beach"
              tone="warning"
              title={holiday.name}
              message={t('attendance.holidayMessage')}
            />
          ) : (
            <NoSectionsState
              organizationId={organizationId}
              teacherMessage={t('attendance.noSectionsForTeacher')}
            />
          )
        }
        onRefresh={combineQueries(schoolQuery, registersQuery).refetch}
      />
    );
  }

  return (
    <QueryView query={schoolQuery} placeholder={<BlocksPlaceholder heights={[116, 220, 220]} />}>
      {renderSections}
    </QueryView>
  );
}
