export const wireMessages = () => ({});
