import type { SchoolSection, SchoolStructure } from '@riwaq/core';

export function listProgramSections(
  { sections, classes }: SchoolStructure,
  programId: string | undefined,
): SchoolSection[] {
  return sections.filter(section =>
    classes.some(
      schoolClass => schoolClass.id === section.classId && schoolClass.programId === programId,
    ),
  );
}
