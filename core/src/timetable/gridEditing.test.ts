import { buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { getGridRange, listClearEdits, listFillDownEdits, parseGridText } from './gridEditing';
import { listEditorDays } from './timetableDraft';

const iqamahRules = [{ prayer: 'fajr', startDate: '2027-01-01', kind: 'fixed', time: '06:45' }];
const days = listEditorDays(buildTimetable({ iqamahRules }), new Map(), '2027-01-01');

function selectColumn(columnIndex, firstRowIndex, lastRowIndex = firstRowIndex) {
  return {
    anchor: { columnIndex, rowIndex: firstRowIndex },
    extent: { columnIndex, rowIndex: lastRowIndex },
  };
}

it('fills down an iqamah that came from a rule', () => {
  expect(listFillDownEdits(getGridRange(days, selectColumn(1, 0, 1)))).toEqual([
    { date: '2027-01-02', field: 'fajr.iqamah', time: '06:45' },
  ]);
});

it('clears the iqamah with its adhan', () => {
  const edits = listClearEdits(getGridRange(days, selectColumn(0, 0)));

  expect(edits.map(edit => edit.field)).toEqual(['fajr.adhan', 'fajr.iqamah']);
});

it('reads each pasted cell for the prayer of its column', () => {
  const { edits } = parseGridText(days, selectColumn(1, 0), '6:30\t1:05\r\n');

  expect(edits.map(edit => edit.time)).toEqual(['06:30', '13:05']);
});

it('fills the selection with a single pasted value', () => {
  const { edits } = parseGridText(days, selectColumn(9, 0, 2), '745');

  expect(edits.map(edit => edit.time)).toEqual(['19:45', '19:45', '19:45']);
});

it('refuses a whole paste that holds a heading', () => {
  expect(parseGridText(days, selectColumn(0, 0), 'Fajr\n6:00')).toEqual({
    status: 'invalidTime',
    text: 'Fajr',
  });
});

it('refuses a paste that runs past the end of the month', () => {
  expect(parseGridText(days, selectColumn(0, 30), '6:00\n6:01')).toEqual({ status: 'outOfBounds' });
});
