import type { SchoolDashboard } from '@riwaq/core';
import type { TestSchool } from './schoolBuilders';

export async function getDashboard(school: TestSchool, period = 'month'): Promise<SchoolDashboard> {
  return (await school.admin.get(`${school.path}/dashboard`, { period })).body;
}
