import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { FiltersSheetContext } from '../../context/FiltersSheetContext.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { selectFilterParams, submitFilters } from '../../store/filtersSlice.js';
import SaveSearchDialog from '../savedSearches/SaveSearchDialog.js';
import FiltersSheet from './FiltersSheet.js';
import { useAccountSync, useDeviceOriginPrefill } from './useOriginSync.js';

const FiltersProvider = ({ children }) => {
  const store = useStore();
  const runSignedIn = useSignInGate();
  // Each opening has a new `key`, so that the form starts from the filters it is given.
  const [sheet, setSheet] = useState({ key: 0, props: null, isVisible: false, onClosed: null });
  const [filtersToSave, setFiltersToSave] = useState(null);

  useAccountSync();
  useDeviceOriginPrefill();

  const closeSheet = useCallback(
    () => setSheet((current) => ({ ...current, isVisible: false })),
    [],
  );

  const actions = useMemo(() => {
    const saveSearch = (filters) => runSignedIn(() => setFiltersToSave(filters));

    const getFeedSheetProps = () => ({
      filters: selectFilterParams(store.getState()),
      isForFeed: true,
      onSubmit: (filters) => store.dispatch(submitFilters(filters)),
      onSaveSearch: (filters) => {
        store.dispatch(submitFilters(filters));
        setSheet((current) => ({
          ...current,
          isVisible: false,
          onClosed: () => saveSearch(filters),
        }));
      },
    });

    const openFilters = (props = getFeedSheetProps()) =>
      setSheet(({ key }) => ({ key: key + 1, props, isVisible: true, onClosed: null }));

    return { openFilters, saveSearch };
  }, [store, runSignedIn]);

  return (
    <FiltersSheetContext value={actions}>
      {children}
      {sheet.props && (
        <FiltersSheet
          key={sheet.key}
          {...sheet.props}
          isVisible={sheet.isVisible}
          onClose={closeSheet}
          onClosed={sheet.onClosed}
        />
      )}
      {filtersToSave && (
        <SaveSearchDialog
          filters={filtersToSave}
          isVisible
          onClose={() => setFiltersToSave(null)}
        />
      )}
    </FiltersSheetContext>
  );
};

export default FiltersProvider;
