import type { CalendarDate, TeachingSchool, Term } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useToday } from '../../../hooks/useNow';
import { getShownDate, type OwnerSchedule } from './scheduleDays';
import { WeekSchedule } from './WeekSchedule';

/** The terms in which the device holds a lesson of the user's. */
export function listTaughtTerms({ terms, slots, userId }: TeachingSchool): Term[] {
  return terms.filter(term =>
    slots.some(slot => slot.termId === term.id && slot.teacherId === userId),
  );
}

/** The user's own lessons, from the timetable that the device stores for offline use. */
export function StoredSchedule({
  school,
  term,
}: {
  school: TeachingSchool;
  term: Term;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday(school.timeZone);
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const ownerSchedule: OwnerSchedule = {
    school,
    term,
    schedule: school,
    owner: { kind: 'teacher', id: school.userId },
  };
  // A stored section has no classId, but its subjects are exactly those of its class.
  const subjects = school.sections.flatMap(section =>
    section.subjects.map(({ id }) => ({ id, classId: section.id })),
  );
  return (
    <Screen title={t('schedule.title')} subtitle={useCurrentUser()?.name}>
      <WeekSchedule
        {...ownerSchedule}
        date={getShownDate(ownerSchedule, chosenDate, today)}
        today={today}
        subjects={subjects}
        onDateChange={setChosenDate}
      />
    </Screen>
  );
}
