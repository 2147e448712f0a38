export const startReplying = () => {};
