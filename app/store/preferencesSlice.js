import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  // `unitSystem` is 'metric' or 'imperial', or null to follow the country.
  initialState: { theme: 'system', unitSystem: null },
  reducers: {
    setTheme(state, action) {
      state.theme = action.payload;
    },
    setUnitSystem(state, action) {
      state.unitSystem = action.payload;
    },
  },
  selectors: {
    selectTheme: (preferences) => preferences.theme,
    selectUnitSystem: (preferences) => preferences.unitSystem,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { setTheme, setUnitSystem } = preferencesSlice.actions;
export const { selectTheme, selectUnitSystem } = preferencesSlice.selectors;
