import { groupRosterEntries, suggestPlacement } from './rosterGroups';

const SECTIONS = [
  { className: 'Hifz 1', sectionName: 'Section A' },
  { className: 'Hifz 1', sectionName: 'Section B' },
  { className: 'Nazirah', sectionName: 'Girls' },
];

it('groups labels that differ only in case', () => {
  const entries = ['HIFZ', 'hifz'].map(classLabel => ({ classLabel, sectionLabel: '' }));

  expect(groupRosterEntries(entries)).toHaveLength(1);
});

it('keeps "Year 1/2" apart from "Year 12"', () => {
  const entries = ['Year 1/2', 'Year 12'].map(classLabel => ({ classLabel, sectionLabel: '' }));

  expect(groupRosterEntries(entries)).toHaveLength(2);
});

it.each([
  ['hifz 1', 'B', SECTIONS[1]],
  ['HIFZ 1B', '', SECTIONS[1]],
  ['Hifz ١', 'B', SECTIONS[1]],
  ['nazirah', '', SECTIONS[2]],
  ['hifz 1', 'C', { className: 'Hifz 1', sectionName: 'C' }],
  ['Qaida', '', { className: 'Qaida', sectionName: 'Section A' }],
  ['Hifz 1', '', undefined],
  ['', '', undefined],
])(
  'places the class "%s" and section "%s" in %j',
  (classLabel, sectionLabel, expectedPlacement) => {
    expect(suggestPlacement({ classLabel, sectionLabel }, SECTIONS, 'Section A')).toEqual(
      expectedPlacement,
    );
  },
);
