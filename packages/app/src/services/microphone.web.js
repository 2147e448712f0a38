const isGranted = () =>
  navigator.permissions.query({ name: 'microphone' }).then(
    ({ state }) => state === 'granted',
    () => false
  );

export const microphone = {
  isGranted,
  request: async () => {
    if (await isGranted()) return 'granted';
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      return error.name === 'NotFoundError' ? 'missing' : 'denied';
    }
  },
  // A page cannot open the browser's settings.
  openSettings: null
};
