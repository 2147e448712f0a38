/** A phone's keys are on its screen. */
export const useLooseKeys = () => {};
