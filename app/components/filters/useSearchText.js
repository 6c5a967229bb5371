import { collapseWhitespace } from '@scanline-scout/common/text.js';
import throttle from 'lodash.throttle';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectFilterParams, updateFilters } from '../../store/filtersSlice.js';

const THROTTLE_INTERVAL_MS = 400;

/** Holds the search input's text, and copies it to the `query` filter at a throttled rate. */
export function useSearchText() {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilterParams);
  const { query = '' } = filters;
  const [text, setText] = useState(query);
  const dispatchedQueryRef = useRef(query);
  const [dispatchQuery] = useState(() =>
    throttle(
      (nextQuery) => {
        dispatchedQueryRef.current = nextQuery;
        dispatch(updateFilters({ query: nextQuery }));
      },
      THROTTLE_INTERVAL_MS,
      { leading: false },
    ),
  );

  // A suggestion, a saved search or the other tab's search row can change the query too, even back to
  // its last rendered value, so every change of the filters is checked.
  useEffect(() => {
    if (query !== dispatchedQueryRef.current) {
      dispatchQuery.cancel();
      dispatchedQueryRef.current = query;
      setText(query);
    }
  }, [dispatchQuery, filters, query]);

  useEffect(() => dispatchQuery.cancel, [dispatchQuery]);

  const changeText = (nextText) => {
    setText(nextText);
    dispatchQuery(collapseWhitespace(nextText));
  };

  return { text, changeText, flushQuery: dispatchQuery.flush };
}
