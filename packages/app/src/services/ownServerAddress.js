// A phone learns its server from the user.
export const ownServerAddress = '';
