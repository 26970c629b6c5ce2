import type { SchoolClass, SectionName } from '../school/schoolApi';
import { calculateShortfall, type SectionOccupancy } from '../school/schoolRules';
import type { PlacedRosterEntry } from './rosterImportSchemas';
import {
  getSectionKey,
  listGuardianKeys,
  matchRosterEntries,
  type StoredStudent,
} from './rosterMatching';
import type { GuardianContact, GuardianRelation } from './studentApi';
import type { StudentDetails } from './studentSchemas';

const MIN_NEW_CLASS_CAPACITY = 20;

type IdentifiedGuardian = GuardianContact & { id: string };
type ClassCapacity = Pick<SchoolClass, 'id' | 'name' | 'capacity'>;

export interface StoredRoster {
  classes: ClassCapacity[];
  sections: (SectionName & { id: string; studentCount: number })[];
  students: StoredStudent[];
  guardians: IdentifiedGuardian[];
}

interface PlannedSection extends SectionName, SectionOccupancy {
  id: string;
  classId: string;
  isNew: boolean;
  addedCount: number;
  shortfall: number;
}

export interface GuardianAssignment {
  studentId: string;
  guardianId: string;
  relation: GuardianRelation;
}

export interface RosterImportSummary {
  studentCount: number;
  guardianCount: number;
  sections: PlannedSection[];
  existingRowNumbers: number[];
  namesakeRowNumbers: number[];
}

/** The rows to insert. New sections are those of `summary` with `isNew`. */
export interface RosterImportPlan {
  summary: RosterImportSummary;
  classes: ClassCapacity[];
  students: (StudentDetails & { id: string; sectionId: string })[];
  guardians: IdentifiedGuardian[];
  guardianAssignments: GuardianAssignment[];
}

type PlannedStudent = PlacedRosterEntry & { id: string; sectionId: string };

/** Largest first, so that a new class takes its capacity from its fullest section. */
function groupBySection(
  entries: PlacedRosterEntry[],
): (SectionName & { entries: PlacedRosterEntry[] })[] {
  const groupsByKey = new Map<string, SectionName & { entries: PlacedRosterEntry[] }>();
  for (const entry of entries) {
    const { className, sectionName } = entry;
    const group = groupsByKey.get(getSectionKey(entry)) ?? { className, sectionName, entries: [] };
    group.entries.push(entry);
    groupsByKey.set(getSectionKey(entry), group);
  }
  return [...groupsByKey.values()].sort(
    (first, second) => second.entries.length - first.entries.length,
  );
}

function planPlacements(
  newEntries: PlacedRosterEntry[],
  stored: StoredRoster,
  generateId: () => string,
): { classes: ClassCapacity[]; sections: PlannedSection[]; students: PlannedStudent[] } {
  const classes: ClassCapacity[] = [];
  const sections: PlannedSection[] = [];
  const students: PlannedStudent[] = [];

  for (const { entries, ...names } of groupBySection(newEntries)) {
    const addedCount = entries.length;
    let schoolClass = [...stored.classes, ...classes].find(
      ({ name }) => name.toLowerCase() === names.className.toLowerCase(),
    );
    if (!schoolClass) {
      schoolClass = {
        id: generateId(),
        name: names.className,
        capacity: Math.max(MIN_NEW_CLASS_CAPACITY, addedCount),
      };
      classes.push(schoolClass);
    }
    const storedSection = stored.sections.find(
      section => getSectionKey(section) === getSectionKey(names),
    );
    const id = storedSection?.id ?? generateId();
    const occupancy = {
      capacity: schoolClass.capacity,
      studentCount: storedSection?.studentCount ?? 0,
    };
    sections.push({
      ...names,
      ...occupancy,
      id,
      classId: schoolClass.id,
      isNew: !storedSection,
      addedCount,
      shortfall: calculateShortfall(occupancy, addedCount),
    });
    students.push(...entries.map(entry => ({ ...entry, id: generateId(), sectionId: id })));
  }
  return { classes, sections, students };
}

function planGuardians(
  students: PlannedStudent[],
  stored: StoredRoster,
  generateId: () => string,
): Pick<RosterImportPlan, 'guardians' | 'guardianAssignments'> {
  const guardians: IdentifiedGuardian[] = [];
  const guardianAssignments: GuardianAssignment[] = [];
  const guardiansByKey = new Map<string, IdentifiedGuardian>(
    stored.guardians.flatMap(guardian =>
      listGuardianKeys(guardian).map(key => [key, { ...guardian }] as const),
    ),
  );

  for (const student of students) {
    for (const { relation, ...contact } of student.guardians) {
      const keys = listGuardianKeys(contact);
      const knownGuardian = keys.map(key => guardiansByKey.get(key)).find(Boolean);
      const guardian = knownGuardian ?? { ...contact, id: generateId() };
      if (knownGuardian) {
        // A sibling's row may hold a detail that the first row lacked.
        guardian.phone ||= contact.phone;
        guardian.email ||= contact.email;
      } else {
        guardians.push(guardian);
      }
      keys.forEach(key => guardiansByKey.set(key, guardian));
      guardianAssignments.push({ studentId: student.id, guardianId: guardian.id, relation });
    }
  }
  return { guardians, guardianAssignments };
}

/** Decides what an import adds. The preview and the import itself both use it. */
export function planRosterImport(
  entries: PlacedRosterEntry[],
  stored: StoredRoster,
  generateId: () => string,
): RosterImportPlan {
  const { newEntries, ...rowNumbers } = matchRosterEntries(entries, stored.students);
  const { classes, sections, students } = planPlacements(newEntries, stored, generateId);
  const { guardians, guardianAssignments } = planGuardians(students, stored, generateId);
  return {
    summary: {
      ...rowNumbers,
      sections,
      studentCount: students.length,
      guardianCount: guardians.length,
    },
    classes,
    students,
    guardians,
    guardianAssignments,
  };
}
