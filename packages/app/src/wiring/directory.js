import { identifyCaller } from '../rules/callerName';
import { openDirectoryCache } from '../services/directoryCache';
import { fetchDirectoryChanges } from '../services/directoryFeed';
import { createBookmarks } from '../store/bookmarks';
import { createDirectory } from '../store/directory';

export const wireDirectory = (session, { notices }) => {
  const { account, realtime, storage } = session;
  const getDialPlan = () => account.getState().dialPlan;

  const directory = createDirectory({
    cache: openDirectoryCache(storage),
    fetchChanges: since => fetchDirectoryChanges(session, since),
    getDialPlan
  });
  const bookmarks = createBookmarks({
    storage,
    onFailure: notices.getState().showFailure
  });
  const { load, refresh } = directory.getState();
  load();
  refresh();
  bookmarks.getState().load();

  // The server names its version on every connection, and on every change.
  let heldMark = null;
  session.onClose(
    realtime.on('directory:changed', async mark => {
      if (mark && mark === heldMark) return;
      const failure = await refresh();
      heldMark = failure ? null : mark;
    })
  );

  const nameCaller = call =>
    identifyCaller(call, {
      findByNumber: directory.getState().findByNumber,
      contacts: session.contacts.getState().contacts,
      dialPlan: getDialPlan()
    }).name;

  return { directory, bookmarks, nameCaller };
};
