import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  // `unitSystem` is 'metric' or 'imperial', or null to follow the country.
  initialState: { theme: 'system', unitSystem: null, isHomePromptDismissed: false },
  reducers: {
    setTheme(state, action) {
      state.theme = action.payload;
    },
    setUnitSystem(state, action) {
      state.unitSystem = action.payload;
    },
    dismissHomePrompt(state) {
      state.isHomePromptDismissed = true;
    },
  },
  selectors: {
    selectIsHomePromptDismissed: (preferences) => preferences.isHomePromptDismissed,
    selectTheme: (preferences) => preferences.theme,
    selectUnitSystem: (preferences) => preferences.unitSystem,
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { setTheme, setUnitSystem, dismissHomePrompt } = preferencesSlice.actions;
export const { selectTheme, selectUnitSystem, selectIsHomePromptDismissed } =
  preferencesSlice.selectors;
