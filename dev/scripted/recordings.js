export const scriptRecordings = () => {};
