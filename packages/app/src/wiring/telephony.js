export const wireTelephony = () => ({});
