import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatListTime } from '../rules/messageRows';
import { formatDay } from '../rules/times';

const today = () => new Date().toDateString();

// Not one timer for midnight, which would come late after the device slept.
const everyMinute = listener => {
  const timer = setInterval(listener, 60_000);
  return () => clearInterval(timer);
};

/** Gives `dayOf(time)` and `listTimeOf(time)`, and redraws when "Today" is over. */
export const useDayNames = () => {
  const { i18n } = useTranslation();
  useSyncExternalStore(everyMinute, today);
  return {
    dayOf: time => formatDay(time, i18n),
    listTimeOf: time => formatListTime(time, i18n)
  };
};
