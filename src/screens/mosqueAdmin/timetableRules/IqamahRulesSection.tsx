import {
  findIqamahConflictDate,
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

interface PrayerRulesProps {
  admin: AdminTimetable;
  prayer: Prayer;
  onOpen: (rule?: IqamahRule) => void;
}

function PrayerRules({ admin, prayer, onOpen }: PrayerRulesProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { iqamahRules } = admin.timetable;
  const prayerName = t(`prayer.names.${prayer}`);
  const rules = iqamahRules.filter(
    rule => rule.prayer === prayer && isIqamahRuleCurrent(rule, iqamahRules, admin.today),
  );
  const addButton = (
    <IconButton
      variant="tinted"
      icon="plus"
      label={t('timetable.iqamah.add', { prayer: prayerName })}
      onPress={onOpen}
    />
  );

  return (
    <RowGroup>
      {rules.length === 0 && (
        <ListRow
          icon={PRAYER_ICONS[prayer]}
          tone="neutral"
          title={prayerName}
          subtitle={t('timetable.iqamah.none')}
          onPress={onOpen}
          actions={addButton}
        />
      )}
      {rules.map((rule, index) => {
        const conflictDate = findIqamahConflictDate(rule, iqamahRules, admin.upcomingDays);
        return (
          <ListRow
            key={rule.startDate}
            icon={index === 0 ? PRAYER_ICONS[prayer] : 'calendar-clock-outline'}
            tone={rule.startDate > admin.today ? 'neutral' : 'primary'}
            title={joinDetails(prayerName, describeIqamahRule(rule, formatters))}
            subtitle={t('timetable.rules.from', {
              date: formatters.formatDate(rule.startDate, 'dayMonthYear'),
            })}
            onPress={() => onOpen(rule)}
            actions={index === 0 && addButton}
          >
            {conflictDate ? (
              <AppText variant="label" color="warning">
                {t('timetable.iqamah.shortConflict', { date: formatters.formatDate(conflictDate) })}
              </AppText>
            ) : null}
          </ListRow>
        );
      })}
    </RowGroup>
  );
}

export function IqamahRulesSection({ admin }: { admin: AdminTimetable }): ReactNode {
  const { t } = useTranslation();
  const [openRule, setOpenRule] = useState<{ prayer: Prayer; rule?: IqamahRule } | null>(null);
  return (
    <Section title={t('timetable.iqamah.title')}>
      {PRAYERS.map(prayer => (
        <PrayerRules
          key={prayer}
          admin={admin}
          prayer={prayer}
          onOpen={rule => setOpenRule({ prayer, rule })}
        />
      ))}
      <AppText variant="caption" color="secondary">
        {t('timetable.iqamah.explanation')}
      </AppText>
      {openRule && (
        <IqamahRuleSheet admin={admin} {...openRule} onClose={() => setOpenRule(null)} />
      )}
    </Section>
  );
}
