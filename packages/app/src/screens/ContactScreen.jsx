export const ContactScreen = () => null;
