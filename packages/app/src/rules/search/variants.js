import groupBy from 'lodash/groupBy';

import { branchesOf, descend } from './keyTree';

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
  [['e', 'i'], { after: CONSONANT, before: `${CONSONANT}(u|..)` }], // Temur, Timur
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

const ruleFor = (typed, stored, { after, before = '' } = {}) => {
  const behind = after ? `(?<=${after})` : '';
  const isPlain = typed.length === 1 && !after && !before;
  return {
    typed,
    stored,
    first: stored.charAt(0),
    pattern: isPlain ? null : new RegExp(`${behind}${typed}(?=${before})`, 'y')
  };
};

// By the first typed letter. Those that insert a letter are under ''.
const RULES = groupBy(
  [
    ...ALIKE.flatMap(([group, where]) =>
      group.flatMap(typed =>
        group
          .filter(stored => stored !== typed)
          .map(stored => ruleFor(typed, stored, where))
      )
    ),
    ...UNFINISHED.flatMap(([typed, endings, where]) =>
      endings.map(stored => ruleFor(typed, stored, { ...where, before: '$' }))
    )
  ],
  rule => rule.typed.charAt(0)
);

/** Notes that the first `at` typed letters lead to `node`, at the least cost. */
const reach = (reached, at, node, cost) => {
  reached[at] ??= [];
  const paths = reached[at];
  for (let i = 0; i < paths.length; i++) {
    if (paths[i].node !== node) continue;
    paths[i].cost = Math.min(paths[i].cost, cost);
    return;
  }
  paths.push({ node, cost });
};

const applyRules = (rules, { node, cost }, typed, at, reached) => {
  const branches = branchesOf(node);
  for (let i = 0; i < rules.length; i++) {
    const rule = rules[i];
    if (rule.first && !branches[rule.first]) continue;
    if (rule.pattern) {
      rule.pattern.lastIndex = at;
      if (!rule.pattern.test(typed)) continue;
    }
    const next = descend(node, rule.stored);
    if (next) reach(reached, at + rule.typed.length, next, cost + 1);
  }
};

const readLetter = (typed, at, reached) => {
  const paths = reached[at];
  const letter = typed[at];
  const rules = RULES[letter];
  // A letter may be doubled on either side: Gʻafforov, Gafarov.
  const mayDouble = at > 0 && letter >= 'a';

  for (let i = 0, count = paths.length; i < count; i++) {
    const { node, cost } = paths[i];
    const doubled = mayDouble && branchesOf(node)[node.letter];
    if (doubled) reach(reached, at, doubled, cost + 1);
    applyRules(RULES[''], paths[i], typed, at, reached);
  }
  for (let i = 0; i < paths.length; i++) {
    const { node, cost } = paths[i];
    const next = branchesOf(node)[letter];
    if (next) reach(reached, at + 1, next, cost);
    if (rules) applyRules(rules, paths[i], typed, at, reached);
    if (mayDouble && letter === typed[at - 1]) {
      reach(reached, at + 1, node, cost + 1);
    }
  }
};

/**
 * Follows every variant of `typed` down a key tree. `roots` and the results are
 * paths, `{ node, cost }`, whose cost grows by one for each rule used. A variant
 * that no key starts with is dropped at once, so rules do not multiply the work.
 */
export const findVariants = (roots, typed) => {
  const reached = [roots.slice()];
  for (let at = 0; at < typed.length && at < reached.length; at++) {
    if (reached[at]) readLetter(typed, at, reached);
  }
  return reached[typed.length] ?? [];
};
