export const ContactsScreen = () => null;
