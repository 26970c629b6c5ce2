import { findIqamahConflictDate, findIqamahRule, PRAYERS, type Prayer } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { PRAYER_ICONS } from '../../../constants/icons';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { describeIqamahRule, describeTimeField } from './timetableTexts';
import type { AdminTimetable } from './useAdminTimetable';
import { useHasFullGrid } from './useHasFullGrid';

interface RuleCardProps {
  admin: AdminTimetable;
  prayer: Prayer;
  onPress: () => void;
}

function RuleCard({ admin, prayer, onPress }: RuleCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isWide = useIsWide();
  const hasIcon = useHasFullGrid() || !isWide;
  const rules = admin.timetable.iqamahRules.filter(rule => rule.prayer === prayer);
  const conflictDate = rules
    .map(rule => findIqamahConflictDate(rule, rules, admin.upcomingDays))
    .find(Boolean);

  return (
    <Card
      padding={12}
      gap={4}
      onPress={onPress}
      style={[{ alignSelf: 'stretch', justifyContent: 'center' }, isWide && { flex: 1 }]}
    >
      <Row>
        {hasIcon && (
          <IconTile
            icon={PRAYER_ICONS[prayer]}
            tone={conflictDate ? 'warning' : 'primary'}
            size={38}
          />
        )}
        <Column gap={2} style={{ flexShrink: 1 }}>
          <AppText variant="caption" weight="bold">
            {describeTimeField(`${prayer}.iqamah`)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {describeIqamahRule(findIqamahRule(rules, prayer, admin.today), formatters)}
          </AppText>
        </Column>
      </Row>
      {conflictDate ? (
        <AppText variant="label" color="warning">
          {t('timetable.iqamah.shortConflict', {
            date: formatters.formatDate(conflictDate, 'dayMonthShort'),
          })}
        </AppText>
      ) : null}
    </Card>
  );
}

interface IqamahRuleCardsProps {
  admin: AdminTimetable;
  onOpen: (prayer: Prayer) => void;
}

export function IqamahRuleCards({ admin, onOpen }: IqamahRuleCardsProps): ReactNode {
  const isWide = useIsWide();
  const cards = PRAYERS.map(prayer => (
    <RuleCard key={prayer} admin={admin} prayer={prayer} onPress={() => onOpen(prayer)} />
  ));
  return isWide ? <Row gap={12}>{cards}</Row> : <HorizontalScroll>{cards}</HorizontalScroll>;
}
