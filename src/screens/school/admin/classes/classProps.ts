import type { SchoolClass, SchoolStructure } from '@riwaq/core';

export interface ClassProps {
  organizationId: string;
  school: SchoolStructure;
  schoolClass: SchoolClass;
}
