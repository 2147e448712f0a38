export const initialsOf = name =>
  name
    .split(/\s+/)
    .map(word => /\p{L}/u.exec(word)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** A hue that stays with a name. The golden angle keeps like names apart. */
export const hueOf = name =>
  Math.round(
    [...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) * 137.5
  ) % 360;
