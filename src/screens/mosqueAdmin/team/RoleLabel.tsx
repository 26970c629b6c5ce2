import type { Role } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../components/common/StatusLabel';
import type { Tone } from '../../../constants/theme';

const ROLE_TONES: Record<Role, Tone> = {
  mosque_admin: 'primary',
  school_admin: 'primary',
  teacher: 'info',
  parent: 'success',
  student: 'neutral',
};

export function RoleLabel({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <StatusLabel tone={ROLE_TONES[role]} label={t(`common.roles.${role}`)} />;
}
