import { normalizeSearchText } from '../locale/normalizeSearchText';
import { toLatinDigits } from '../locale/toLatinDigits';
import type { SectionName } from '../school/schoolApi';
import { schoolRecordNameSchema } from '../school/schoolSchemas';
import type { LabelledRosterEntry } from './parseRoster';
import type { RosterEntry } from './rosterImportSchemas';

/** The entries for which the file names the same class and section. */
export interface RosterGroup {
  key: string;
  classLabel: string;
  sectionLabel: string;
  entries: RosterEntry[];
}

/** Gives "Hifz 1 · Section A" and "HIFZ 1A" the same key, but not "Year 1/2" and "Year 12". */
function toLabelKey(...labels: string[]): string {
  return normalizeSearchText(toLatinDigits(labels.join(' ')))
    .replace(/\d+/g, number => `(${number})`)
    .replace(/section|الشعبه|[\s·]/g, '');
}

export function groupRosterEntries(entries: LabelledRosterEntry[]): RosterGroup[] {
  const groupsByKey = new Map<string, RosterGroup>();
  for (const { classLabel, sectionLabel, ...entry } of entries) {
    const key = `${toLabelKey(classLabel)} ${toLabelKey(sectionLabel)}`;
    const group = groupsByKey.get(key) ?? { key, classLabel, sectionLabel, entries: [] };
    group.entries.push(entry);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** The existing section that `group` names, or else a new one. Undefined when the admin must choose. */
export function suggestPlacement(
  { classLabel, sectionLabel }: RosterGroup,
  sections: readonly SectionName[],
  defaultSectionName: string,
): SectionName | undefined {
  const sectionNames = sections.map(({ className, sectionName }) => ({ className, sectionName }));
  const namedSection = sectionNames.find(
    ({ className, sectionName }) =>
      toLabelKey(className, sectionName) === toLabelKey(classLabel, sectionLabel),
  );
  if (namedSection) {
    return namedSection;
  }
  const classSections = sectionNames.filter(
    ({ className }) => toLabelKey(className) === toLabelKey(classLabel),
  );
  if (!sectionLabel && classSections.length > 0) {
    return classSections.length === 1 ? classSections[0] : undefined;
  }
  const newSection = {
    className: classSections[0]?.className ?? classLabel,
    sectionName: sectionLabel || defaultSectionName,
  };
  const hasValidNames = Object.values(newSection).every(
    name => schoolRecordNameSchema.safeParse(name).success,
  );
  return hasValidNames ? newSection : undefined;
}
