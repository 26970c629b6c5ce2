import type { AcademicDashboard, SchoolDashboard } from '@riwaq/core';
import type { OrganizationParams } from '../../../navigation/routeTypes';

export interface DashboardProps<Dashboard = AcademicDashboard> {
  /** The route parameters of the lists that its figures link to. */
  params: OrganizationParams;
  dashboard: Dashboard;
}

export interface SchoolDashboardProps extends DashboardProps<SchoolDashboard> {
  currency: string;
}
