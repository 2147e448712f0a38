import moment from 'moment';
import 'moment/locale/ru';
import 'moment/locale/uz';
import 'moment/locale/uz-latn';

const MOMENT_LOCALES = {
  'uz-Latn': 'uz-latn',
  'uz-Cyrl': 'uz',
  ru: 'ru',
  en: 'en'
};

// Uzbek writes months in lower case.
moment.updateLocale('uz-latn', {
  months: moment
    .localeData('uz-latn')
    .months()
    .map(name => name.toLowerCase())
});

// Importing a locale makes it the default.
moment.locale('en');

export const formatClock = time => moment(time).format('HH:mm');

/** "Today", "Yesterday" or the date, in the language of `i18n`. */
export const formatDay = (time, i18n) => {
  const day = moment(time).locale(MOMENT_LOCALES[i18n.language]);
  const now = moment();
  if (day.isSame(now, 'day')) return i18n.t('common.today');
  if (day.isSame(now.clone().subtract(1, 'day'), 'day')) {
    return i18n.t('common.yesterday');
  }
  return day.format(day.isSame(now, 'year') ? 'D MMMM' : 'D MMMM YYYY');
};

export const formatDuration = seconds => {
  const hours = Math.floor(seconds / 3600);
  const rest = moment.utc(seconds * 1000).format(hours ? 'mm:ss' : 'm:ss');
  return hours ? `${hours}:${rest}` : rest;
};

/** Puts `{ id, day }` before each day's rows. `timeOf` gives an ISO time. */
export const withDayHeadings = (rows, timeOf) => {
  const listed = [];
  let from = '';
  let to = '';
  for (const row of rows) {
    // ISO times sort as text, so only a new day costs a date calculation.
    const time = timeOf(row);
    if (time < from || time > to) {
      from = moment(time).startOf('day').toISOString();
      to = moment(time).endOf('day').toISOString();
      listed.push({ id: `day-${row.id}`, day: from });
    }
    listed.push(row);
  }
  return listed;
};
