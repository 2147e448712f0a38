import { threadIdOf } from '@jarang/shared/messages.js';
import { useMemo } from 'react';

import { useOwnId } from './names';

/** The thread with these people, as `{ id, recipientIds }`. They may include the user. */
export const useThreadWith = personIds => {
  const ownId = useOwnId();
  return useMemo(
    () =>
      personIds && {
        id: threadIdOf([ownId, ...personIds]),
        recipientIds: personIds.filter(id => id !== ownId)
      },
    [personIds, ownId]
  );
};
