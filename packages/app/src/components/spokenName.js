/**
 * Joins the facts that are there into a control's name. Keep its visible words
 * together and in their order: voice control finds the control by them.
 */
export const spokenName = (...facts) => facts.filter(Boolean).join(', ');
