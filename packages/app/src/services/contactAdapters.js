export const createContactAdapters = () => ({});
