// A phone runs one copy of an app.
export const claimInstance = async () => {};
