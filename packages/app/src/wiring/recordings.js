export const wireRecordings = () => ({});
