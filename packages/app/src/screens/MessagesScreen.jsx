export const MessagesScreen = () => null;
