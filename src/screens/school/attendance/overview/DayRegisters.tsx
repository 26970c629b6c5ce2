import {
  findHoliday,
  getTeachingRights,
  type RegisterKey,
  type TeachingSchool,
  type TeachingSection,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { Grid } from '../../../../components/layout/Grid';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useListTakenRegistersQuery } from '../../../../services/attendanceApi';
import { selectIsOffline } from '../../../../store/connectionSlice';
import { useAppSelector } from '../../../../store/storeHooks';
import { useTeachingSchool } from '../../shared/useTeachingSchool';
import { ConflictNotice } from '../ConflictNotice';
import { NoSectionsState } from '../../shared/NoSectionsState';
import { SectionRegistersCard } from './SectionRegistersCard';

const WIDE_COLUMN_COUNT = 3;

function splitIntoRows(sections: TeachingSection[], columnCount: number): TeachingSection[][] {
  return Array.from({ length: Math.ceil(sections.length / columnCount) }, (_, rowIndex) =>
    sections.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function DayRegisters({
  organizationId,
  date,
}: Pick<RegisterKey, 'organizationId' | 'date'>): ReactNode {
  const { t } = useTranslation();
  const columnCount = useIsWide() ? WIDE_COLUMN_COUNT : 1;
  const isOffline = useAppSelector(selectIsOffline);
  const hasConflicts = useAppSelector(state => state.attendance.conflicts.length > 0);
  const schoolQuery = useTeachingSchool(organizationId);
  const registersQuery = useListTakenRegistersQuery({ organizationId, date });

  function renderSections(school: TeachingSchool): ReactNode {
    const holiday = findHoliday(school.holidays, date);
    if (holiday) {
      return (
        <EmptyState
          icon="beach"
          tone="warning"
          title={holiday.name}
          message={t('attendance.holidayMessage')}
        />
      );
    }
    const sections = school.sections.filter(
      section => getTeachingRights(school, section, date).canReadRoster,
    );
    return (
      <>
        {registersQuery.isError && !isOffline && (
          <Notice
            tone="danger"
            message={t('attendance.countsFailed')}
            action={{ label: t('common.retry'), onPress: registersQuery.refetch }}
          />
        )}
        <VirtualList
          appearance="cards"
          items={splitIntoRows(sections, columnCount)}
          getKey={row => row.map(section => section.id).join()}
          renderItem={row => (
            <Grid columnCount={columnCount}>
              {row.map(section => (
                <SectionRegistersCard
                  key={section.id}
                  school={school}
                  section={section}
                  date={date}
                  takenRegisters={registersQuery.currentData}
                />
              ))}
            </Grid>
          )}
          header={hasConflicts ? <ConflictNotice /> : undefined}
          emptyState={
            <NoSectionsState
              organizationId={organizationId}
              teacherMessage={t('attendance.noSectionsForTeacher')}
            />
          }
          onRefresh={combineQueries(schoolQuery, registersQuery).refetch}
        />
      </>
    );
  }

  return (
    <QueryView query={schoolQuery} placeholder={<LoadingPlaceholder shape="cards" />}>
      {renderSections}
    </QueryView>
  );
}
