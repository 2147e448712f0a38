export const addImportCommand = () => {};
