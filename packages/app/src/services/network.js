import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address, and a closed network fails that.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected, hasChanged)` at once, and on every change. */
  subscribe: listener => {
    let known = null;
    return NetInfo.addEventListener(({ type, details }) => {
      // NetInfo also tells of a signal's strength, which changes no route.
      const current = `${type} ${details?.ipAddress}`;
      if (current === known) return;
      const hasChanged = known !== null;
      known = current;
      listener(type !== 'none', hasChanged);
    });
  }
};
