export const scriptPresence = () => {};
