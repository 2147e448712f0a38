const LOCK = 'jarang';

/** Resolves once no other tab has Jarang open; calls `onWait` if one has. */
export const claimInstance = onWait =>
  new Promise(resolve => {
    const holdForever = () => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, { ifAvailable: true }, lock => {
      if (lock) return holdForever();
      onWait();
      navigator.locks.request(LOCK, holdForever);
    });
  });
