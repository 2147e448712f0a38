export const createRecordingAdapters = () => ({});
