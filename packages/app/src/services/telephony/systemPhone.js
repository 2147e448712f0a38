const askFirst = event => event.preventDefault();

// A browser has no phone of its own, but leaving its page would drop a call.
export const openSystemPhone = () => {
  const close = () => removeEventListener('beforeunload', askFirst);
  return {
    show: ({ calls }) =>
      calls.length > 0 ? addEventListener('beforeunload', askFirst) : close(),
    close
  };
};
