// A history is `{ messages, more }`: a thread's newest messages without a gap,
// oldest first, and whether the server may have earlier ones.
import takeRightWhile from 'lodash/takeRightWhile';

const CHARACTERS_KEPT = 100_000;
const CHARACTERS_OF_FIELDS = 350;
const CHARACTERS_OF_ID = 39;

const merged = (...lists) =>
  [
    ...new Map(lists.flat().map(message => [message.id, message])).values()
  ].sort((a, b) => a.order - b.order);

/** Takes in new and changed messages, but no old one that would leave a gap. */
export const withChanges = ({ messages, more }, changed, newestOrder) => {
  const fits = ({ order }) =>
    order > newestOrder || order >= messages[0]?.order;
  return { messages: merged(messages, changed.filter(fits)), more };
};

export const withEarlierPage = (history, { messages, more }) => ({
  messages: merged(history?.messages ?? [], messages),
  more
});

/** The part of a history that the device keeps. */
export const keptHistory = ({ messages, more }) => {
  let room = CHARACTERS_KEPT;
  const kept = takeRightWhile(messages, ({ body, recipientIds }) => {
    room -= CHARACTERS_OF_FIELDS + CHARACTERS_OF_ID * recipientIds.length;
    room -= body.length;
    return room >= 0;
  });
  return { messages: kept, more: more || kept.length < messages.length };
};
