import type { SchoolClass, SchoolSection, SchoolStructure } from '@riwaq/core';

export function listClassSections(
  { sections }: SchoolStructure,
  { id }: SchoolClass,
): SchoolSection[] {
  return sections.filter(section => section.classId === id);
}
