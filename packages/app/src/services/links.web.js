const tabs = new BroadcastChannel('jarang-links');

// In the fragment, so that no server's log sees the number.
const takeLink = handle => {
  const link = new URLSearchParams(location.hash.slice(1)).get('link');
  if (!link) return;
  history.replaceState(null, '', location.pathname);
  handle(link);
};

export const links = {
  subscribe: listener => {
    takeLink(listener);
    addEventListener('hashchange', () => takeLink(listener));
    tabs.addEventListener('message', ({ data }) => listener(data));
  },

  /** A link opens a new tab, which hands it to the one that has Jarang open. */
  passOn: () => takeLink(link => tabs.postMessage(link)),

  /** Asks the browser to open tel: and sip: links here. */
  claim:
    navigator.registerProtocolHandler &&
    (() =>
      ['tel', 'sip'].forEach(scheme =>
        navigator.registerProtocolHandler(scheme, '/#link=%s')
      ))
};
