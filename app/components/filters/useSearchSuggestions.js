import { foldText } from '@scanline-scout/common/text.js';
import { useDispatch, useSelector } from 'react-redux';
import { useSavedSearches } from '../../service/savedSearches.js';
import {
  addRecentQuery,
  removeRecentQuery,
  selectRecentQueries,
  updateFilters,
} from '../../store/filtersSlice.js';
import { formatModelName } from '../../utils/modelText.js';
import { useModelSearch } from '../catalog/useModelSearch.js';
import { useRunSavedSearch } from '../savedSearches/useRunSavedSearch.js';

const MAX_SAVED_SEARCH_COUNT = 3;
// The results follow the text as it is typed, so a short list leaves them in view.
const MAX_COUNT_WHILE_TYPING = 4;
const MIN_MODEL_TEXT_LENGTH = 2;

function useSavedSearchSuggestions() {
  const runSavedSearch = useRunSavedSearch();
  return [...useSavedSearches().items]
    .sort((first, second) => second.newMatchCount - first.newMatchCount)
    .map((search) => ({
      key: `saved:${search.id}`,
      icon: 'bookmark-outline',
      label: search.name,
      detail: search.newMatchCount > 0 ? `${search.newMatchCount} new` : 'Saved',
      isHighlighted: search.newMatchCount > 0,
      run: () => runSavedSearch(search),
    }));
}

function useRecentQuerySuggestions() {
  const dispatch = useDispatch();
  return useSelector(selectRecentQueries).map((query) => ({
    key: `recent:${query}`,
    icon: 'time-outline',
    label: query,
    run: () => {
      dispatch(updateFilters({ query }));
      dispatch(addRecentQuery(query));
    },
    remove: () => dispatch(removeRecentQuery(query)),
  }));
}

function useModelSuggestions(text) {
  const dispatch = useDispatch();
  const isEnabled = text.length >= MIN_MODEL_TEXT_LENGTH;
  const { models } = useModelSearch({ text, isEnabled });
  return (isEnabled ? models : []).map((model) => {
    const modelName = formatModelName(model);
    return {
      key: `model:${model.id}`,
      icon: 'book-outline',
      label: modelName,
      detail: 'Model',
      run: () => dispatch(updateFilters({ query: null, modelId: model.id, modelName })),
    };
  });
}

/** Returns the saved searches, recent searches and models that match `text`, as rows to show. */
export function useSearchSuggestions(text) {
  const typedText = foldText(text.trim());
  const hasTypedText = ({ label }) => foldText(label).includes(typedText);
  const suggestions = [
    ...useSavedSearchSuggestions().filter(hasTypedText).slice(0, MAX_SAVED_SEARCH_COUNT),
    ...useRecentQuerySuggestions().filter(
      (suggestion) => hasTypedText(suggestion) && foldText(suggestion.label) !== typedText,
    ),
    ...useModelSuggestions(text.trim()),
  ];
  return typedText ? suggestions.slice(0, MAX_COUNT_WHILE_TYPING) : suggestions;
}
