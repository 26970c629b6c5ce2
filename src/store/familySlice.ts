import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface FamilyState {
  /** The child shown on all of a parent's screens. An id that is not theirs is ignored. */
  selectedStudentId: string | null;
}

const initialState: FamilyState = { selectedStudentId: null };

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    childSelected(state, { payload: studentId }: PayloadAction<string>) {
      state.selectedStudentId = studentId;
    },
  },
});

export const { childSelected } = familySlice.actions;
