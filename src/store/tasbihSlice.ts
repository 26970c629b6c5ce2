import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { listTasbihDates, type CalendarDate, type TasbihCounter } from '@riwaq/core';
import { DHIKR_PRESETS } from '../constants/dhikrPresets';

interface TasbihState {
  counters: TasbihCounter[];
  activeCounterId: string;
}

type CounterSettings = Pick<TasbihCounter, 'label' | 'target'>;

const initialState: TasbihState = {
  counters: Object.entries(DHIKR_PRESETS).map(([id, { target }]) => ({
    id,
    label: null,
    target,
    count: 0,
    countsByDate: {},
  })),
  activeCounterId: 'subhanAllah',
};

export function getActiveCounter({ counters, activeCounterId }: TasbihState): TasbihCounter {
  const counter = counters.find(({ id }) => id === activeCounterId);
  if (!counter) {
    throw new Error(`No counter has activeCounterId ${activeCounterId}`);
  }
  return counter;
}

/** Belongs to the device, not to an account. An action without an id changes the active counter. */
export const tasbihSlice = createSlice({
  name: 'tasbih',
  initialState,
  reducers: {
    counterIncremented(state, { payload: date }: PayloadAction<CalendarDate>) {
      const counter = getActiveCounter(state);
      counter.count += 1;
      counter.countsByDate[date] = (counter.countsByDate[date] ?? 0) + 1;
    },
    incrementUndone(state) {
      const counter = getActiveCounter(state);
      const lastDate = listTasbihDates([counter]).at(-1);
      if (counter.count === 0 || !lastDate) {
        return;
      }
      counter.count -= 1;
      counter.countsByDate[lastDate] = (counter.countsByDate[lastDate] ?? 1) - 1;
      if (counter.countsByDate[lastDate] === 0) {
        delete counter.countsByDate[lastDate];
      }
    },
    counterReset(state) {
      getActiveCounter(state).count = 0;
    },
    counterSelected(state, { payload: counterId }: PayloadAction<string>) {
      state.activeCounterId = counterId;
    },
    counterAdded(state, { payload }: PayloadAction<CounterSettings & { id: string }>) {
      state.counters.unshift({ ...payload, count: 0, countsByDate: {} });
      state.activeCounterId = payload.id;
    },
    counterEdited(state, { payload }: PayloadAction<CounterSettings>) {
      Object.assign(getActiveCounter(state), payload);
    },
    counterDeleted(state) {
      state.counters = state.counters.filter(({ id }) => id !== state.activeCounterId);
      state.activeCounterId = initialState.activeCounterId;
    },
  },
});

export const {
  counterIncremented,
  incrementUndone,
  counterReset,
  counterSelected,
  counterAdded,
  counterEdited,
  counterDeleted,
} = tasbihSlice.actions;
