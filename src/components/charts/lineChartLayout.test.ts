import { calculatePercentAxis, listLabelIndexes } from './lineChartLayout';

it.each([
  [[92, 95], { min: 90, max: 100 }],
  [[64, 81], { min: 60, max: 90 }],
  [[100, 100], { min: 90, max: 100 }],
  [[0, 0], { min: 0, max: 10 }],
])('puts %j on the axis %j', (percentages, expectedAxis) => {
  expect(calculatePercentAxis(percentages)).toEqual(expectedAxis);
});

it('labels every point when they all fit', () => {
  expect(listLabelIndexes(4, 5)).toEqual([0, 1, 2, 3]);
});

it('labels evenly back from the last point when they do not fit', () => {
  expect(listLabelIndexes(12, 5)).toEqual([2, 5, 8, 11]);
});
