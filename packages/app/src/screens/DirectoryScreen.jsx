export const DirectoryScreen = () => null;
