import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' },
  reducers: {
    setTheme(state, action) {
      state.theme = action.payload;
    },
  },
  selectors: { selectTheme: (preferences) => preferences.theme },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { setTheme } = preferencesSlice.actions;
export const { selectTheme } = preferencesSlice.selectors;
