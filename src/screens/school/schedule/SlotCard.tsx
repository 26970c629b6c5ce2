import { formatSectionName, type SlotOccurrence } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII, TONE_COLORS } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { getSubjectTone, type ClassSubject } from './getSubjectTone';
import type { ScheduleOwner } from './scheduleDays';

interface SlotCardProps {
  slot: SlotOccurrence;
  owner: ScheduleOwner;
  subjects: ClassSubject[];
  onPress?: () => void;
}

export function SlotCard({ slot, owner, subjects, onPress }: SlotCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatTime } = useFormatters();
  const isWide = useIsWide();
  const { foreground, background } = TONE_COLORS[getSubjectTone(subjects, slot.subjectId)];
  const teacherName = slot.teacherName ?? t('school.noTeacher');

  const card = (
    <Card
      padding={12}
      gap={2}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      {isWide && (
        <AppText variant="label" color={foreground}>
          {t('schedule.range', {
            start: formatTime(slot.startTime),
            end: formatTime(slot.endTime),
          })}
        </AppText>
      )}
      <AppText variant="heading" color={isWide ? 'text' : foreground}>
        {slot.subjectName}
      </AppText>
      <AppText variant="caption" color="secondary">
        {owner.kind === 'section' ? teacherName : formatSectionName(slot)}
      </AppText>
      {slot.substitutions.map(({ substituteId, substituteName, startDate }) => (
        <Row
          key={substituteId + startDate}
          gap={4}
          style={[styles.badge, { backgroundColor: colors.warningTint }]}
        >
          <Icon name="account-switch-outline" size={15} color="warning" />
          <AppText variant="label" color="warning" style={styles.badgeText}>
            {substituteId === owner.id
              ? t('schedule.coveringFor', { name: teacherName })
              : t('schedule.substituteBadge', { name: substituteName })}
          </AppText>
        </Row>
      ))}
    </Card>
  );

  if (isWide) {
    return card;
  }
  return (
    <Row align="flex-start">
      <Column gap={2} style={styles.times}>
        <AppText weight="bold" isNumeric>
          {formatTime(slot.startTime)}
        </AppText>
        <AppText variant="caption" color="secondary" isNumeric>
          {formatTime(slot.endTime)}
        </AppText>
      </Column>
      <Column isExpanded>{card}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0, borderRadius: RADII.tile },
  times: { minWidth: 72, paddingTop: 13, alignItems: 'flex-start' },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.tile,
  },
  badgeText: { flexShrink: 1 },
});
