const tableOf = pairs =>
  new Map(
    pairs
      .trim()
      .split(/\s+/)
      .map(pair => pair.split(':'))
  );

// Uzbek and Russian Cyrillic, the neighbours' extra letters, and the reformed
// Latin alphabets. Here ö stands for oʻ and ğ for gʻ.
const LATIN = tableOf(`
  а:a б:b в:v г:g д:d е:e ё:yo ж:j з:z и:i й:y к:k л:l м:m н:n о:o п:p р:r с:s
  т:t у:u ф:f х:x ц:ts ч:ch ш:sh щ:sh ъ: ы:i ь: э:e ю:yu я:ya ў:ö қ:q ғ:ğ ҳ:h
  ә:a ө:ö ӯ:ö ү:u ұ:u ң:ng һ:h і:i ӣ:i ї:yi є:ye ґ:g ҷ:j
  ş:sh ș:sh š:sh ç:ch č:ch ž:j ñ:ng ń:ng ı:i
  ö:ö ō:ö ó:ö ŏ:ö õ:ö ğ:ğ ḡ:ğ ǵ:ğ ǧ:ğ ':
`);

const LATIN_TWINS = 'ABCEHKMOPTXYacekopxy';
const CYRILLIC_TWINS = 'АВСЕНКМОРТХУасекорху';

const APOSTROPHES = /[ʻʼʽʹ`´‘’‛′]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const WORD = /[\p{L}\d][\p{L}\p{M}\d']*/gu;
const IOTATED_E = /(^|[аеёиоуыэюяўъь])е/g;

const count = (word, letters) => word.match(letters)?.length ?? 0;

const swapTwins = (word, from, to) =>
  word.replace(/./g, letter => to[from.indexOf(letter)] ?? letter);

export const isCyrillic = word => /[\u0400-\u04ff]/.test(word);

/** Mends a word in which some letters are the other script's look-alikes. */
const inOneScript = word => {
  if (!isCyrillic(word) || !/[a-z]/i.test(word)) return word;
  const latin = swapTwins(word, CYRILLIC_TWINS, LATIN_TWINS);
  const cyrillic = swapTwins(word, LATIN_TWINS, CYRILLIC_TWINS);
  // Letters with no twin decide, and failing that the majority.
  const lead =
    count(cyrillic, /[a-z]/gi) - count(latin, /[\u0400-\u04ff]/g) ||
    2 * count(word, /[a-z]/gi) - word.length;
  return lead > 0 ? latin : cyrillic;
};

const toLatin = letter =>
  LATIN.get(letter) ?? letter.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

export const wordsOf = text =>
  text
    .replace(APOSTROPHES, "'")
    .replace(INVISIBLE, '')
    .normalize('NFC')
    .match(WORD) ?? [];

/** A word's search key: its lower-case Uzbek Latin spelling. */
export const spellingOf = word =>
  inOneScript(word)
    .toLowerCase()
    .replace(IOTATED_E, '$1йе')
    .replace(/[oо]'/g, 'ö')
    .replace(/[gг]'/g, 'ğ')
    .replace(/[^a-z\d]/g, toLatin);

const KEYPAD_LETTERS = 'abcdefgğhijklmnoöpqrstuvwxyz';
const KEYPAD_DIGITS = '2223334444555666677778889999';

/** The keys that a phone's keypad has for a spelling. */
export const keypadDigitsOf = spelling =>
  spelling.replace(
    /\D/g,
    letter => KEYPAD_DIGITS[KEYPAD_LETTERS.indexOf(letter)] ?? letter
  );
