export const scriptMessages = () => {};
