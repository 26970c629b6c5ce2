import type { LinkedStudent } from '@riwaq/core';

export interface LinkedStudentProps {
  organizationId: string;
  student: LinkedStudent;
}
