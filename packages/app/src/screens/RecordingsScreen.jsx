export const RecordingsScreen = () => null;
