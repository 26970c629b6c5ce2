import type { SchoolSection, SchoolStructure } from '@riwaq/core';

export interface ReportProps {
  organizationId: string;
  school: SchoolStructure;
  /** Those that the user may read, including closed ones. */
  sections: SchoolSection[];
  /** Kept while switching between reports. Null until one is chosen, and for all sections. */
  sectionId: string | null;
  onSectionChange: (sectionId: string | null) => void;
}
