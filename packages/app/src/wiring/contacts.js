export const wireContacts = () => ({});
