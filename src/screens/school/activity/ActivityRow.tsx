import {
  formatPassage,
  formatSectionName,
  type AttendanceActivity,
  type AttendanceStatus,
  type ScoreRatio,
  type StudentActivity,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import type { IconName } from '../../../constants/icons';
import { useLanguage } from '../../../hooks/useLanguage';
import { STATUS_TONES } from '../attendance/attendanceAppearance';
import { summarizeDayRecords } from '../attendance/summarizeDayRecords';
import { KIND_APPEARANCES } from '../lessons/assignmentAppearance';
import { ENROLMENT_CHANGE_APPEARANCES } from '../shared/enrolmentAppearance';
import { formatScore } from '../shared/formatScore';

const ATTENDANCE_ICONS: Record<AttendanceStatus, IconName> = {
  present: 'calendar-check-outline',
  absent: 'calendar-remove-outline',
  late: 'clock-alert-outline',
  excused: 'calendar-blank-outline',
};

function Note({ text }: { text: string }): ReactNode {
  return text ? <AppText variant="caption">{text}</AppText> : null;
}

function Score({ ratio }: { ratio: ScoreRatio }): ReactNode {
  return <AppText weight="bold">{formatScore(ratio)}</AppText>;
}

function AttendanceRow({ records }: AttendanceActivity): ReactNode {
  const { t } = useTranslation();
  const { status, registersText } = summarizeDayRecords(records);
  return (
    <ListRow
      icon={ATTENDANCE_ICONS[status]}
      tone={STATUS_TONES[status]}
      title={t(`attendance.statuses.${status}`)}
      subtitle={registersText}
    />
  );
}

export function ActivityRow({ activity }: { activity: StudentActivity }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  switch (activity.kind) {
    case 'attendance':
      return <AttendanceRow {...activity} />;
    case 'result':
      return (
        <ListRow
          icon={KIND_APPEARANCES[activity.passage ? 'quran' : 'standard'].icon}
          tone="info"
          title={
            activity.passage
              ? formatPassage(activity.passage, language)
              : (activity.subjectName ?? '')
          }
          subtitle={t(`lessons.behaviourReports.${activity.behaviour}`)}
          trailing={<Score ratio={activity} />}
        >
          <Note text={activity.note} />
        </ListRow>
      );
    case 'mark':
      return (
        <ListRow
          icon="clipboard-text-outline"
          title={activity.subjectName}
          subtitle={activity.examName}
          trailing={<Score ratio={activity} />}
        />
      );
    case 'recognition':
      return (
        <ListRow
          icon="trophy-outline"
          tone="warning"
          title={activity.title}
          subtitle={activity.period}
        >
          <Note text={activity.note} />
        </ListRow>
      );
    case 'enrolment':
      return (
        <ListRow
          {...ENROLMENT_CHANGE_APPEARANCES[activity.change]}
          title={t(`students.history.${activity.change}`, { section: formatSectionName(activity) })}
        />
      );
  }
}
