import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address, and a closed network fails that.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` at once, and on every change of network. */
  subscribe: listener => {
    let known = null;
    return NetInfo.addEventListener(({ type, details }) => {
      // NetInfo also tells of a signal's strength, which changes no route.
      const current = `${type} ${details?.ipAddress}`;
      if (current === known) return;
      known = current;
      listener(type !== 'none');
    });
  }
};
