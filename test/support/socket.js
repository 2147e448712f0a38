import { io } from 'socket.io-client';

export const openSocket = (url, token, options) =>
  io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    ...options
  });

/** Gives a connected socket, or rejects with the server's refusal. */
export const connectSocket = (url, token) =>
  new Promise((resolve, reject) => {
    const socket = openSocket(url, token, { reconnection: false });
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', error => reject(error.data ?? error));
  });

export const nextEvent = (socket, event) =>
  new Promise(resolve => socket.once(event, resolve));
