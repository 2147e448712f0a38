/** A test sets `files.chosen` to a file's text, and reads `files.shared`. */
export const scriptContacts = ({ adapters }) => {
  const files = {
    chosen: null,
    shared: [],
    pick: async () => files.chosen && new TextEncoder().encode(files.chosen),
    share: async file => {
      files.shared.push(file);
    },
    eraseAll: async () => {
      files.shared = [];
    }
  };
  adapters.files = files;
};
