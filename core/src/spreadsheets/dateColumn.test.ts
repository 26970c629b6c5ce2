import { detectDateOrder, parseDateCell } from './dateColumn';

it.each([
  '2027-03-04',
  '2027/3/4',
  '20270304',
  '2027-03-04T00:00:00Z',
  '04/03/2027',
  '4.3.27',
  '04/03/2027 12:00 AM',
  '٠٤/٠٣/٢٠٢٧',
  'March 4, 2027',
  'Thursday 4th March 2027',
  '04-mrt-27',
  '4 مارس 2027',
  '46450',
  '4 Mar 2027 (25 Ramadan 1448)',
  '25 Ramadan / 4 March 2027',
])('reads %s as 4 March 2027', cell => {
  expect(parseDateCell(cell, 'dayFirst')).toBe('2027-03-04');
});

it.each([
  '',
  'Total',
  '31/02/2016',
  '0/1/2027',
  '4 March',
  'March 2027',
  '1/9/1448',
  '1-10 Jan',
  '3 sty 4 27',
])('finds no date in "%s"', cell => {
  expect(parseDateCell(cell, 'dayFirst')).toBeNull();
});

it('reads a two-digit year first when the order is yearFirst', () => {
  expect(parseDateCell('18-01-02', 'yearFirst')).toBe('2018-01-02');
});

it('detects day-first from a single cell of the column', () => {
  expect(detectDateOrder(['03/04/2016', '25/12/2017'])).toBe('dayFirst');
});

it('detects month-first from a single cell of the column', () => {
  expect(detectDateOrder(['03/04/2016', '12/25/2017'])).toBe('monthFirst');
});

it('detects no order when both fit', () => {
  expect(detectDateOrder(['03/04/2016', '05/06/2017'])).toBeNull();
});

it('needs no answer when every order reads the same dates', () => {
  expect(detectDateOrder(['2016-04-03', '5 June 2017', ''])).toBe('dayFirst');
});
