import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const PAUSE_MS = 40;

/** A search box's `text`, and the `query` that follows it after a pause. */
export const useSearchText = () => {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const follow = useMemo(
    () => debounce(setQuery, PAUSE_MS, { maxWait: 3 * PAUSE_MS }),
    []
  );
  useEffect(() => follow.cancel, [follow]);

  const onChangeText = typed => {
    setText(typed);
    follow(typed.trim());
  };
  return { text, query, onChangeText };
};
