import {
  counterIncremented,
  counterReset,
  getActiveCounter,
  incrementUndone,
  tasbihSlice,
} from './tasbihSlice';

function reduceActiveCounter(actions) {
  return getActiveCounter(actions.reduce(tasbihSlice.reducer, tasbihSlice.getInitialState()));
}

it('keeps the history through a reset', () => {
  const counter = reduceActiveCounter([counterIncremented('2027-01-07'), counterReset()]);

  expect(counter).toMatchObject({ count: 0, countsByDate: { '2027-01-07': 1 } });
});

it('removes an undone count from the latest date', () => {
  const counter = reduceActiveCounter([
    counterIncremented('2027-01-06'),
    counterIncremented('2027-01-07'),
    incrementUndone(),
  ]);

  expect(counter.countsByDate).toEqual({ '2027-01-06': 1 });
});

it('ignores an undo at zero', () => {
  const counter = reduceActiveCounter([
    counterIncremented('2027-01-07'),
    counterReset(),
    incrementUndone(),
  ]);

  expect(counter).toMatchObject({ count: 0, countsByDate: { '2027-01-07': 1 } });
});
