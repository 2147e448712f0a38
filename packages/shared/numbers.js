export const MAX_NUMBER_LENGTH = 20;

// Spaces, brackets, dots, every dash, and the marks that come with a paste.
const DECORATION = /[\s().\p{Pd}\p{Cf}\u2212]/gu;

export const stripNumber = text => text.replace(DECORATION, '');

/** Names what is wrong with a stripped number, or gives null. */
export const numberFault = number => {
  if (number === '') return 'number_empty';
  if (number.length > MAX_NUMBER_LENGTH) return 'number_too_long';
  return /^[\d+*#]+$/.test(number) ? null : 'number_invalid';
};

export const isExtension = number => /^\d{2,6}$/.test(number);
