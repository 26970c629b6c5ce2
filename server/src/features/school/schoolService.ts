import type { SchoolSection, SchoolStructure } from '@riwaq/core';
import type { Pool } from 'pg';
import type { OrganizationAccess } from '../../http/authorization';
import { requireFound } from '../../http/httpErrors';
import { getRightsBySection } from './schoolAuthorization';
import { getStoredStructure } from './structureQueries';

export async function getSchoolStructure(
  pool: Pool,
  access: OrganizationAccess,
): Promise<SchoolStructure> {
  const structure = await getStoredStructure(pool, access.organizationId);
  // Sections are never deleted, so reading the rights second finds one for each.
  const rightsBySection = await getRightsBySection(pool, access);
  const addRights = (section: Omit<SchoolSection, 'rights'>): SchoolSection => ({
    ...section,
    rights: requireFound(rightsBySection.get(section.id), 'section'),
  });
  return {
    ...structure,
    sections: structure.sections.map(addRights),
    archivedSections: structure.archivedSections.map(addRights),
  };
}
