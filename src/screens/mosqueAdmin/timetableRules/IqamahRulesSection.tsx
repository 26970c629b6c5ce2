import {
  fillIqamahsFromRules,
  findIqamahConflictDate,
  getPublishedDay,
  isIqamahRuleCurrent,
  PRAYERS,
  type IqamahRule,
  type Prayer,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { PRAYER_ICONS } from '../../../constants/icons';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { describeIqamahRule } from '../timetable/timetableTexts';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { IqamahRuleSheet } from './IqamahRuleSheet';

interface IqamahRuleRowProps {
  admin: AdminTimetable;
  prayer: Prayer;
  /** Undefined for a prayer without a rule. */
  rule: IqamahRule | undefined;
  /** A prayer's first row has its icon and the button that adds a rule. */
  isFirst: boolean;
  onOpen: (rule?: IqamahRule) => void;
}

function IqamahRuleRow({ admin, prayer, rule, isFirst, onOpen }: IqamahRuleRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { timetable, today, upcomingDays } = admin;
  const prayerName = t(`prayer.names.${prayer}`);
  const conflictDate = rule && findIqamahConflictDate(rule, timetable.iqamahRules, upcomingDays);
  const { iqamah } = fillIqamahsFromRules(getPublishedDay(timetable, today), timetable.iqamahRules)[
    prayer
  ];
  const isScheduled = rule !== undefined && rule.startDate > today;
  const detail = isScheduled
    ? t('timetable.rules.from', { date: formatters.formatDate(rule.startDate, 'dayMonthYear') })
    : iqamah && t('timetable.iqamah.today', { time: formatters.formatTime(iqamah) });

  return (
    <ListRow
      icon={isFirst ? PRAYER_ICONS[prayer] : 'calendar-clock-outline'}
      tone={rule && !isScheduled ? 'primary' : 'neutral'}
      title={prayerName}
      subtitle={joinDetails(describeIqamahRule(rule, formatters), detail)}
      onPress={() => onOpen(rule)}
      actions={
        isFirst && (
          <IconButton
            variant={rule ? 'plain' : 'tinted'}
            icon={rule ? 'calendar-plus-outline' : 'plus'}
            label={t('timetable.iqamah.add', { prayer: prayerName })}
            onPress={() => onOpen()}
          />
        )
      }
    >
      {conflictDate ? (
        <AppText variant="label" color="warning">
          {t('timetable.iqamah.shortConflict', { date: formatters.formatDate(conflictDate) })}
        </AppText>
      ) : null}
    </ListRow>
  );
}

export function IqamahRulesSection({ admin }: { admin: AdminTimetable }): ReactNode {
  const { t } = useTranslation();
  const [openRule, setOpenRule] = useState<{ prayer: Prayer; rule?: IqamahRule } | null>(null);
  const { iqamahRules } = admin.timetable;

  function renderPrayerRows(prayer: Prayer): ReactNode[] {
    const rules = iqamahRules.filter(
      rule => rule.prayer === prayer && isIqamahRuleCurrent(rule, iqamahRules, admin.today),
    );
    return (rules.length > 0 ? rules : [undefined]).map((rule, index) => (
      <IqamahRuleRow
        key={prayer + index}
        admin={admin}
        prayer={prayer}
        rule={rule}
        isFirst={index === 0}
        onOpen={openedRule => setOpenRule({ prayer, rule: openedRule })}
      />
    ));
  }

  return (
    <Section title={t('timetable.iqamah.title')}>
      <RowGroup>{PRAYERS.flatMap(renderPrayerRows)}</RowGroup>
      <AppText variant="caption" color="secondary">
        {t('timetable.iqamah.explanation')}
      </AppText>
      {openRule && (
        <IqamahRuleSheet admin={admin} {...openRule} onClose={() => setOpenRule(null)} />
      )}
    </Section>
  );
}
