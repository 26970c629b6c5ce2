import { applyMarkdownFormat } from './applyMarkdownFormat';

it('keeps selected white space outside bold markers', () => {
  expect(applyMarkdownFormat('Open all day', { start: 5, end: 9 }, 'bold', 'text')).toBe(
    'Open **all** day',
  );
});

it('inserts the placeholder when nothing is selected', () => {
  expect(applyMarkdownFormat('Open ', { start: 5, end: 5 }, 'italic', 'text')).toBe('Open *text*');
});

it('makes the line at the cursor a heading', () => {
  expect(applyMarkdownFormat('Hi\nVisiting', { start: 6, end: 6 }, 'heading', 'text')).toBe(
    'Hi\n## Visiting',
  );
});

it('makes each selected line a list item', () => {
  expect(applyMarkdownFormat('Tea\nDates', { start: 1, end: 6 }, 'list', 'text')).toBe(
    '- Tea\n- Dates',
  );
});
