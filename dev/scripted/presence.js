import { otherStaff, people } from './people.js';

export const scriptPresence = world => {
  const { answers, emit } = world.server;
  const presence = {
    followed: [],
    states: {
      [people.dilnoza.id]: 'available',
      [people.olga.id]: 'on_call',
      [otherStaff[0].id]: 'dnd'
    },
    set: (id, state) => {
      presence.states[id] = state;
      if (!presence.followed.includes(id)) return;
      emit('presence:changed', { states: { [id]: state } });
    }
  };

  answers['presence:set'] = ({ state }) => {
    presence.set(people.aziz.id, state);
    return {};
  };
  answers['presence:follow'] = ({ ids }) => {
    presence.followed = ids;
    const entries = ids.map(id => [id, presence.states[id] ?? 'offline']);
    return { states: Object.fromEntries(entries) };
  };
  world.presence = presence;
};
