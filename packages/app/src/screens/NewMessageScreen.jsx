export const NewMessageScreen = () => null;
