import {
  detectRosterDateOrder,
  detectRosterLayout,
  groupRosterEntries,
  parseRoster,
  suggestPlacement,
  type CalendarDate,
  type DateOrder,
  type PlacedRosterEntry,
  type RosterGroup,
  type RosterLayout,
  type RosterProblem,
  type SchoolStructure,
  type SectionName,
  type Spreadsheet,
  type Worksheet,
} from '@riwaq/core';
import { t } from 'i18next';
import { useMemo, useState } from 'react';

interface RosterSource {
  spreadsheet: Spreadsheet;
  sheet: Worksheet;
  layout: RosterLayout;
  /** The admin's answer, when the dates fit both orders. */
  chosenDateOrder: DateOrder | null;
  /** The admin's choices, by group key. */
  chosenPlacements: Record<string, SectionName>;
}

export interface PlacedGroup extends RosterGroup {
  suggestedPlacement: SectionName | undefined;
  placement: SectionName | undefined;
}

export interface RosterDraft extends RosterSource {
  isDateOrderAmbiguous: boolean;
  problems: RosterProblem[];
  groups: PlacedGroup[];
  entries: PlacedRosterEntry[];
}

export interface RosterDraftControls {
  /** Undefined until a file has been read. */
  draft: RosterDraft | undefined;
  openSheet: (spreadsheet: Spreadsheet, sheet?: Worksheet) => void;
  updateDraft: (changes: Partial<RosterSource>) => void;
}

function buildDraft(
  source: RosterSource,
  sections: SectionName[],
  today: CalendarDate,
): RosterDraft {
  const { sheet, layout, chosenDateOrder, chosenPlacements } = source;
  const detectedDateOrder = detectRosterDateOrder(sheet.rows, layout);
  const { entries, problems } = parseRoster(
    sheet.rows,
    layout,
    detectedDateOrder ?? chosenDateOrder ?? 'dayFirst',
    today,
  );
  const groups = groupRosterEntries(entries).map(group => {
    const suggestedPlacement = suggestPlacement(group, sections, t('school.defaultSectionName'));
    return {
      ...group,
      suggestedPlacement,
      placement: chosenPlacements[group.key] ?? suggestedPlacement,
    };
  });
  return {
    ...source,
    isDateOrderAmbiguous: detectedDateOrder === null,
    problems,
    groups,
    entries: groups.flatMap(({ placement, ...group }) =>
      placement ? group.entries.map(entry => ({ ...entry, ...placement })) : [],
    ),
  };
}

export function useRosterDraft(
  school: SchoolStructure | undefined,
  today: CalendarDate,
): RosterDraftControls {
  const [source, setSource] = useState<RosterSource>();
  return {
    draft: useMemo(
      () => source && buildDraft(source, school?.sections ?? [], today),
      [source, school, today],
    ),
    openSheet: (spreadsheet, sheet = spreadsheet.sheets[0]) =>
      setSource({
        spreadsheet,
        sheet,
        layout: detectRosterLayout(sheet.rows),
        chosenDateOrder: null,
        chosenPlacements: {},
      }),
    updateDraft: changes => setSource(current => current && { ...current, ...changes }),
  };
}
