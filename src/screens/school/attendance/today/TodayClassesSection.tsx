import { getZonedDate, listTeachingClasses } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/layout/Section';
import { useNow } from '../../../../hooks/useNow';
import { useListTeachingSchoolsQuery } from '../../../../services/attendanceApi';
import { ConflictNotice } from '../ConflictNotice';
import { TeachingClassList } from './TeachingClassList';

/** For Home: the user's classes today in every school, and any attendance conflicts. */
export function TodayClassesSection(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const schools = useListTeachingSchoolsQuery().currentData ?? [];
  const classes = schools.flatMap(school =>
    listTeachingClasses(school, getZonedDate(now, school.timeZone)),
  );

  return (
    <>
      <ConflictNotice />
      {classes.length > 0 && (
        <Section title={t('attendance.today.title')}>
          <TeachingClassList classes={classes} />
        </Section>
      )}
    </>
  );
}
