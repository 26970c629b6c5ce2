import { normalizeSearchText } from '../locale/normalizeSearchText';
import type { SectionName } from '../school/schoolApi';
import type { CalendarDate } from '../time/calendarDate';
import type { PlacedRosterEntry } from './rosterImportSchemas';
import type { GuardianContact } from './studentApi';

/** The last digits are the same in 07700 900101 and +44 7700 900101. */
const SIGNIFICANT_PHONE_DIGIT_COUNT = 9;

export interface StoredStudent {
  name: string;
  dateOfBirth: CalendarDate | null;
  guardians: GuardianContact[];
  /** Every section in which the student has been enrolled. */
  sections: SectionName[];
}

interface RosterMatches {
  newEntries: PlacedRosterEntry[];
  existingRowNumbers: number[];
  /** New entries that share a name with another student. */
  namesakeRowNumbers: number[];
}

export function getSectionKey({ className, sectionName }: SectionName): string {
  return JSON.stringify([className.toLowerCase(), sectionName.toLowerCase()]);
}

function listContactKeys({ phone, email }: GuardianContact): string[] {
  return [phone.replace(/\D/g, '').slice(-SIGNIFICANT_PHONE_DIGIT_COUNT), email].filter(Boolean);
}

/**
 * Two guardians who share a key are one person. A key needs the name and a contact detail, because
 * strangers share names and a couple share a phone.
 */
export function listGuardianKeys(guardian: GuardianContact): string[] {
  return listContactKeys(guardian).map(key => `${key} ${normalizeSearchText(guardian.name)}`);
}

function haveCommonGuardian(first: GuardianContact[], second: GuardianContact[]): boolean {
  const listKeys = (guardian: GuardianContact): string[] => [
    normalizeSearchText(guardian.name),
    ...listContactKeys(guardian),
  ];
  const firstKeys = first.flatMap(listKeys);
  return second.flatMap(listKeys).some(key => firstKeys.includes(key));
}

/** For two records with the same name: nothing may differ, and one more detail must agree. */
function isSameStudent(entry: PlacedRosterEntry, student: StoredStudent): boolean {
  const hasBothDates = entry.dateOfBirth !== null && student.dateOfBirth !== null;
  if (hasBothDates && entry.dateOfBirth !== student.dateOfBirth) {
    return false;
  }
  if (entry.guardians.length > 0 && student.guardians.length > 0) {
    return haveCommonGuardian(entry.guardians, student.guardians);
  }
  return hasBothDates || student.sections.map(getSectionKey).includes(getSectionKey(entry));
}

function groupByName<Item extends { name: string }>(items: Item[]): Map<string, Item[]> {
  const itemsByName = new Map<string, Item[]>();
  for (const item of items) {
    const key = normalizeSearchText(item.name);
    itemsByName.set(key, [...(itemsByName.get(key) ?? []), item]);
  }
  return itemsByName;
}

/** Each stored student accounts for at most one entry, so namesakes stay apart. */
export function matchRosterEntries(
  entries: PlacedRosterEntry[],
  students: StoredStudent[],
): RosterMatches {
  const studentsByName = groupByName(students);
  const matchedStudents = new Set<StoredStudent>();
  const matchedEntries = new Set<PlacedRosterEntry>();

  // Equal dates go first, so that an entry with no date does not take its namesake's record.
  for (const requiresEqualDate of [true, false]) {
    for (const entry of entries.filter(candidate => !matchedEntries.has(candidate))) {
      const match = studentsByName
        .get(normalizeSearchText(entry.name))
        ?.find(
          student =>
            !matchedStudents.has(student) &&
            (!requiresEqualDate || student.dateOfBirth === entry.dateOfBirth) &&
            isSameStudent(entry, student),
        );
      if (match) {
        matchedStudents.add(match);
        matchedEntries.add(entry);
      }
    }
  }

  const newEntries = entries.filter(entry => !matchedEntries.has(entry));
  const namesakes = [...groupByName(newEntries)].flatMap(([name, group]) =>
    studentsByName.has(name) ? group : group.slice(1),
  );
  return {
    newEntries,
    existingRowNumbers: [...matchedEntries].map(entry => entry.rowNumber),
    namesakeRowNumbers: namesakes.map(entry => entry.rowNumber),
  };
}
