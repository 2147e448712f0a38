import { contactOf, headerOf, responseTo, userOf } from './sipText.js';

export const createRegistrar = () => {
  const bindings = new Map();
  return {
    contactsOf: extension =>
      [...bindings]
        .filter(([, it]) => it.extension === extension && it.until > Date.now())
        .map(([contact]) => contact),

    register: request => {
      const contact = contactOf(request);
      const seconds = Number(headerOf(request, 'Expires') ?? 3600);
      bindings.set(contact, {
        extension: userOf(headerOf(request, 'From')),
        until: Date.now() + seconds * 1000
      });
      return responseTo(request, 200, 'OK', [
        ['Contact', `<${contact}>;expires=${seconds}`]
      ]);
    }
  };
};
