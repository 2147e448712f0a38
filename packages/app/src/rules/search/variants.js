const VOWEL = '[aeiouö]';
const CONSONANT = '[^aeiouöy]';

/**
 * Letters that one name is written with in Uzbek, Russian and passport
 * spellings. `after` and `before` say what must be typed around them.
 *
 * Groups do not chain: o finds a and oʻ, but a never finds oʻ. That keeps apart
 * names that a single folded key would confuse.
 */
const ALIKE = [
  [['o', 'a']], // Rahmonov, Rahmanov
  [['ö', 'o']],
  [['ö', 'u']], // Oʻktam, Uktam
  [['o', 'u'], { after: '[xh]', before: 'd?(j|zh)' }], // Khodjaev, Xujayev
  [['ğ', 'g', 'gh']],
  [['x', 'h', 'kh']],
  [['q', 'k']],
  [['j', 'dj', 'zh', 'dzh']],
  [['y', ''], { before: 'e' }], // Boboyev, Babaev
  [['y', ''], { after: VOWEL, before: 'i' }], // Hayitov, Haitov
  [['y', ''], { after: 'i', before: '.' }], // Mariya, Maria
  [['y', ''], { after: 'l|[cs]h', before: VOWEL }], // Jamila, Jamilya
  [['y', 'i'], { after: '.' }], // Sergey, Sergei
  [['y', 'i'], { after: '^', before: VOWEL }], // Yusupov, Iusupov
  [['iy', 'y'], { after: CONSONANT }], // Yuriy, Yury
  [['yo', 'ye']], // ё without its dots
  [['yo', 'e'], { after: '.', before: '.' }],
  [['e', 'i'], { after: CONSONANT, before: `${CONSONANT}.` }], // Temur, Timur
  [['a', 'e'], { after: '.', before: `[yi]${CONSONANT}` }], // Zaynab, Zeynab
  [['a', 'e'], { after: '.m', before: '[dt]' }], // Ahmad, Ahmed
  [['d', 't'], { after: '...', before: 'ov|o?$' }], // Murod, Murat
  [['d', 't'], { after: VOWEL, before: CONSONANT }], // Adham, Atham
  [['h', 'g'], { after: VOWEL, before: 'i' }], // Ibrohim, Ibragim
  [['k', 'g'], { after: '..[lnr]', before: 'e' }], // Xonkeldi, Hangeldi
  [['f', 'p'], { after: '.[iu]' }], // Yusuf, Yusup
  [['v', 'u'], { after: '.[ao]', before: `${CONSONANT}|$` }], // Ravshan, Raushan
  [['v', 'w']],
  [['f', 'ph']],
  [['ks', 'x'], { after: VOWEL }], // Aleksey, Alexey
  [['k', 'c'], { after: '.', before: '[^h]' }], // Viktor, Victor
  [['ts', 's', 'c'], { before: '[eio].' }], // Tsoy, Soy
  [['ts', 's', 'tc', 'tz'], { after: '..', before: '[^h]|$' }],
  [['sh', 'sch', 'shch']]
];

// These go one way: the typing stopped where the next letter would decide.
// A space stands for the end of the stored word.
const UNFINISHED = [
  ['k', ['x', 'h'], { after: '.' }],
  ['d', ['j'], { after: '..' }],
  ['z', ['j'], { after: '..' }],
  ['dz', ['j']],
  ['y', ['e'], { after: `.${VOWEL}` }],
  ['y', ['a', 'o', 'u', ' '], { after: 'i' }]
];

const stepsFor = (typed, others, { after, before = '' } = {}) => {
  const behind = after ? `(?<=${after})` : '';
  return {
    first: typed.charAt(0),
    pattern: new RegExp(`${behind}${typed}(?=${before})`, 'y'),
    steps: others.map(stored => ({ length: typed.length, stored, cost: 1 }))
  };
};

const RULES = new Map();
for (const rule of [
  ...ALIKE.flatMap(([group, where]) =>
    group.map(typed =>
      stepsFor(
        typed,
        group.filter(other => other !== typed),
        where
      )
    )
  ),
  ...UNFINISHED.map(([typed, others, where]) =>
    stepsFor(typed, others, { ...where, before: '$' })
  )
]) {
  RULES.set(rule.first, [...(RULES.get(rule.first) ?? []), rule]);
}

// Gʻafforov, Gafarov. With nothing `stored`, a step repeats the last letter.
const DOUBLE = { length: 0, stored: null, cost: 1 };
const UNDOUBLE = { length: 1, stored: '', cost: 1 };

const addSteps = (steps, rules = [], typed, at) => {
  for (const rule of rules) {
    rule.pattern.lastIndex = at;
    if (rule.pattern.test(typed)) steps.push(...rule.steps);
  }
};

/** Each way to read `length` typed letters as `stored`, insertions first. */
const stepsAt = (typed, at) => {
  const letter = typed[at];
  const isInWord = at > 0 && letter >= 'a';
  const steps = isInWord ? [DOUBLE] : [];
  addSteps(steps, RULES.get(''), typed, at);
  steps.push({ length: 1, stored: letter, cost: 0 });
  addSteps(steps, RULES.get(letter), typed, at);
  if (isInWord && letter === typed[at - 1]) steps.push(UNDOUBLE);
  return steps;
};

const keepCheapest = (spans, span) => {
  const twin = spans.find(other => other.prefix === span.prefix);
  if (twin) twin.cost = Math.min(twin.cost, span.cost);
  else spans.push(span);
};

/**
 * The spans of `index` whose keys go on from `roots` with a variant of `typed`.
 * A span's `cost` grows by one for each rule used. Only variants that some key
 * starts with are followed, so the work does not multiply with the rules.
 */
export const findVariants = (index, roots, typed) => {
  const reached = [roots.slice()];
  for (let at = 0; at < typed.length && at < reached.length; at++) {
    const spans = reached[at];
    if (!spans) continue;
    for (const { length, stored, cost } of stepsAt(typed, at)) {
      for (let i = 0, known = spans.length; i < known; i++) {
        const from = spans[i];
        const span = index.narrow(from, stored ?? from.prefix.slice(-1));
        if (!span) continue;
        span.cost = from.cost + cost;
        keepCheapest((reached[at + length] ??= []), span);
      }
    }
  }
  return reached[typed.length] ?? [];
};
