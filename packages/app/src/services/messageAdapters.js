export const createMessageAdapters = () => ({});
