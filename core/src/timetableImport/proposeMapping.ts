import { isTimeCell, type TimesTable } from './extractTable';
import { findTimeName, hasHeaderWord } from './headerVocabulary';
import { inferTimeColumns } from './inferTimeColumns';
import { proposeDateColumns } from './proposeDateColumns';
import { proposeTimeColumns } from './proposeTimeColumns';
import { isTrueForMost, listColumns } from './tableColumns';
import type { TimetableMapping } from './timetableImportTypes';

interface MappingProposal {
  mapping: TimetableMapping;
  isInferred: boolean;
}

export function proposeMapping(table: TimesTable): MappingProposal {
  const columns = listColumns(table);
  // A date written as 08.01 also reads as a time, so its header decides.
  const timeColumns = columns.filter(
    ({ header, samples }) =>
      isTrueForMost(samples, isTimeCell) &&
      !hasHeaderWord(header, 'date') &&
      !hasHeaderWord(header, 'day'),
  );
  const otherColumns = columns.filter(
    column => !timeColumns.includes(column) && !findTimeName(column.header),
  );

  const recognized = proposeTimeColumns(columns, table.titles);
  const inferred = inferTimeColumns(timeColumns, table.rows, recognized);

  const fieldColumns = [
    ...(inferred ?? recognized),
    ...proposeDateColumns(otherColumns, table.titles),
  ];
  return {
    mapping: columns.map(
      ({ index }) => fieldColumns.find(([, column]) => column?.index === index)?.[0] ?? null,
    ),
    isInferred: inferred !== undefined,
  };
}
