import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address, and a closed network fails that.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` at once, and on every change of network. */
  subscribe: listener =>
    NetInfo.addEventListener(({ type }) => listener(type !== 'none'))
};
