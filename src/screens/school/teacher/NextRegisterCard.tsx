import { formatSectionName, type CalendarDate, type TeachingClass } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { useRegisterProgress } from '../attendance/today/useRegisterProgress';
import { toSheetDestination } from '../attendance/toSheetDestination';

interface NextRegisterCardProps {
  today: CalendarDate;
  holidayName: string | undefined;
  classes: TeachingClass[];
}

/** Leads to the first of today's registers that has not been taken. */
export function NextRegisterCard({
  today,
  holidayName,
  classes,
}: NextRegisterCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getProgress = useRegisterProgress();
  const nextClass = classes.find(
    ({ canRecord, registerKey }) => canRecord && getProgress(registerKey) === 'due',
  );
  const idleState = classes.length > 0 ? 'allTaken' : 'noClasses';

  return (
    <Row gap={16} isWrapping style={styles.card}>
      <BrandGradient />
      <Column gap={2} style={styles.texts}>
        <AppText variant="caption" weight="bold" color="gold">
          {joinDetails(formatDate(today, 'weekdayDayMonth'), holidayName)}
        </AppText>
        <AppText variant="title" color="onSky">
          {nextClass ? formatSectionName(nextClass) : t(`attendance.today.${idleState}.title`)}
        </AppText>
        <AppText color="onSky">
          {nextClass
            ? joinDetails(
                nextClass.slot?.subjectName ?? t('attendance.dailyRegister'),
                t('attendance.notTaken'),
              )
            : t(`attendance.today.${idleState}.message`)}
        </AppText>
      </Column>
      {nextClass && (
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
