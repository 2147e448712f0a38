// On a phone the system moves the focus and presses what has it.
export const hasRealKeys = () => false;
export const useHeldFocus = () => undefined;
export const useReturnedFocus = () => {};
export const useRememberedFocus = () => undefined;
export const useMenuFocus = () => undefined;
export const spaceKeyProps = () => undefined;
