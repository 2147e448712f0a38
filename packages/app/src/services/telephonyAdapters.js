export const createTelephonyAdapters = () => ({});
