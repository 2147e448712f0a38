export const scriptContacts = () => {};
