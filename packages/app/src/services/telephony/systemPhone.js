// A browser has no phone of its own to show calls on.
export const openSystemPhone = () => ({ show: () => {}, close: () => {} });
