import { stripNumber } from '@jarang/shared/numbers.js';
import { useEffect, useState } from 'react';

import { useLooseKeys } from '../../components/useLooseKeys';

/** The Keypad's number, which a link or a computer's keyboard may also fill. */
export const useTypedNumber = ({ navigation, route, onEnter }) => {
  const [number, setNumber] = useState('');
  const [edits] = useState({
    replace: text => setNumber(stripNumber(text)),
    append: text => setNumber(typed => typed + stripNumber(text)),
    erase: () => setNumber(typed => typed.slice(0, -1))
  });

  const linked = route.params?.number;
  useEffect(() => {
    if (!linked) return;
    edits.replace(linked);
    // So that the same link works a second time.
    navigation.setParams({ number: undefined });
  }, [linked, edits, navigation]);

  useLooseKeys({ onText: edits.append, onErase: edits.erase, onEnter });

  return { number, ...edits };
};
