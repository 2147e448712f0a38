export const scriptDirectory = () => {};
