import { ACTIVITY_KINDS, STUDENT_ATTENDANCE_ROLES, type ActivityKind } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import type { IconName } from '../../../constants/icons';
import { useHasRole } from '../../../hooks/useCurrentUser';
import { useIsWide } from '../../../hooks/useIsWide';
import type { OrganizationParams } from '../../../navigation/routeTypes';

export type ActivityFilterValue = ActivityKind | 'all';

const FILTER_ICONS: Record<ActivityFilterValue, IconName> = {
  all: 'timeline-clock-outline',
  attendance: 'calendar-check-outline',
  result: 'book-open-page-variant-outline',
  mark: 'clipboard-text-outline',
  recognition: 'trophy-outline',
  enrolment: 'swap-horizontal',
};

interface ActivityFilterProps extends OrganizationParams {
  value: ActivityFilterValue;
  onChange: (value: ActivityFilterValue) => void;
}

/** Chips on a phone, and a side panel when wide. */
export function ActivityFilter({
  organizationId,
  value,
  onChange,
}: ActivityFilterProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canReadAttendance = useHasRole(organizationId, STUDENT_ATTENDANCE_ROLES);
  const options = (['all', ...ACTIVITY_KINDS] as const)
    .filter(kind => kind !== 'attendance' || canReadAttendance)
    .map(kind => ({ value: kind, label: t(`dashboard.activity.kinds.${kind}`) }));

  if (!isWide) {
    return (
      <HorizontalScroll>
        <ChipGroup
          accessibilityLabel={t('dashboard.activity.filter')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </HorizontalScroll>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('dashboard.activity.filter')} style={{ width: 260 }}>
      <RowGroup>
        {options.map(option => (
          <ListRow
            key={option.value}
            icon={FILTER_ICONS[option.value]}
            title={option.label}
            selection={{ role: 'radio', isChecked: option.value === value }}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
