export const wireDirectory = () => ({});
