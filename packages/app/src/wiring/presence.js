export const wirePresence = () => ({});
