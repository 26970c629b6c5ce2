import { ACTIVITY_KINDS, STUDENT_ATTENDANCE_ROLES, type ActivityKind } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '../../../components/common/FilterChip';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Row } from '../../../components/layout/Flex';
import type { IconName } from '../../../constants/icons';
import { useHasRole } from '../../../hooks/useCurrentUser';
import { useIsWide } from '../../../hooks/useIsWide';
import type { OrganizationParams } from '../../../navigation/routeTypes';

const KIND_ICONS: Record<ActivityKind | 'all', IconName> = {
  all: 'timeline-clock-outline',
  attendance: 'calendar-check-outline',
  result: 'book-open-page-variant-outline',
  mark: 'clipboard-text-outline',
  recognition: 'trophy-outline',
  enrolment: 'swap-horizontal',
};

interface ActivityFilterProps extends OrganizationParams {
  /** Null shows every kind. */
  value: ActivityKind | null;
  onChange: (value: ActivityKind | null) => void;
}

/** A chip on a phone, and a side panel when wide. */
export function ActivityFilter({
  organizationId,
  value,
  onChange,
}: ActivityFilterProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const canReadAttendance = useHasRole(organizationId, STUDENT_ATTENDANCE_ROLES);
  const options = [null, ...ACTIVITY_KINDS]
    .filter(kind => kind !== 'attendance' || canReadAttendance)
    .map(kind => ({
      value: kind,
      label: t(`dashboard.activity.kinds.${kind ?? 'all'}`),
      icon: KIND_ICONS[kind ?? 'all'],
    }));

  if (!isWide) {
    return (
      <Row>
        <FilterChip
          label={t('dashboard.activity.filter')}
          options={options}
          value={value}
          onChange={onChange}
        />
      </Row>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('dashboard.activity.filter')} style={{ width: 260 }}>
      <RowGroup>
        {options.map(option => (
          <ListRow
            key={option.label}
            icon={option.icon}
            title={option.label}
            selection={{ role: 'radio', isChecked: option.value === value }}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
