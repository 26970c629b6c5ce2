import {
  findHoliday,
  findUnfinishedTerm,
  formatSectionName,
  isBetweenTerms,
  isDateInRange,
  listTeachingClasses,
  type Substitution,
  type TeachingClass,
  type TeachingSchool,
  type Term,
} from '@riwaq/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII } from '../../../constants/theme';
import { useFormatters, type Formatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { joinDetails } from '../../../utils/joinDetails';
import { useRegisterProgress } from '../attendance/today/useRegisterProgress';
import { toSheetDestination } from '../attendance/toSheetDestination';

interface Headline {
  title: string;
  message: string;
}

function describeDay(
  school: TeachingSchool,
  registerCount: number,
  nextClass: TeachingClass | undefined,
): Headline {
  if (nextClass) {
    return {
      title: formatSectionName(nextClass),
      message: joinDetails(
        nextClass.slot?.subjectName ?? t('attendance.dailyRegister'),
        t('attendance.notTaken'),
      ),
    };
  }
  if (school.sections.length === 0) {
    return { title: t('attendance.today.welcome'), message: t('attendance.noSectionsForTeacher') };
  }
  const state = registerCount > 0 ? 'allTaken' : 'noClasses';
  return {
    title: t(`attendance.today.${state}.title`),
    message: t(`attendance.today.${state}.message`),
  };
}

function describeLeave({ substituteName }: Substitution): Headline {
  return {
    title: t('attendance.today.onLeave.title'),
    message: t('attendance.today.onLeave.message', { name: substituteName }),
  };
}

function describeBreak(nextTerm: Term | undefined, { formatDate }: Formatters): Headline {
  return {
    title: t('schedule.betweenTerms'),
    message: nextTerm
      ? t('schedule.termStarts', { name: nextTerm.name, date: formatDate(nextTerm.startDate) })
      : t('schedule.noNextTerm'),
  };
}

/** Leads to the first of today's registers that has not been taken. */
export function NextRegisterCard({ school }: { school: TeachingSchool }): ReactNode {
  const formatters = useFormatters();
  const getProgress = useRegisterProgress();
  const today = useToday(school.timeZone);
  const classes = listTeachingClasses(school, today).filter(({ canRecord }) => canRecord);
  const nextClass = classes.find(({ registerKey }) => getProgress(registerKey) === 'due');
  const leave = school.substitutions.find(
    item => item.absentTeacherId === school.userId && isDateInRange(today, item),
  );
  const dayHeadline = isBetweenTerms(school.terms, today)
    ? describeBreak(findUnfinishedTerm(school.terms, today), formatters)
    : describeDay(school, classes.length, nextClass);
  const { title, message } = leave ? describeLeave(leave) : dayHeadline;

  return (
    <Row gap={16} isWrapping style={styles.card}>
      <BrandGradient />
      <Column gap={2} style={styles.texts}>
        <AppText variant="caption" weight="bold" color="gold">
          {joinDetails(
            formatters.formatDate(today, 'weekdayDayMonth'),
            findHoliday(school.holidays, today)?.name,
          )}
        </AppText>
        <AppText variant="title" color="onSky">
          {title}
        </AppText>
        <AppText color="onSky">{message}</AppText>
      </Column>
      {nextClass && !leave && (
        <Button
          variant="secondary"
          icon="clipboard-check-outline"
          label={t('attendance.takeRegister')}
          to={toSheetDestination(nextClass.registerKey)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: RADII.sheet, overflow: 'hidden' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
