export const scriptTelephony = () => {};
