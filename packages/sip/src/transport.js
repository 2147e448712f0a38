import { createOutbox } from './outbox.js';
import { tidyMessage } from './tidying.js';
import { pause } from './waiting.js';

// Parsing a 100 Trying would hold up the challenge that follows it.
const TRYING_DELAY_MS = 20;

/**
 * sip.js's transport, on a socket that can be given up at once: closing a
 * half-open one takes a minute. It reports a loss and never retries.
 */
export class SocketTransport {
  #socket = null;
  #opening = null;
  #isOpen = false;
  #outbox = createOutbox();
  #options;

  /** How long the last socket took to open. */
  handshakeMs = 0;

  constructor(logger, options) {
    this.#options = options;
    this.protocol = options.url.startsWith('wss') ? 'WSS' : 'WS';
  }

  isConnected() {
    return this.#isOpen;
  }

  connect() {
    if (this.#isOpen) return Promise.resolve();
    this.#close();
    return new Promise((resolve, reject) => {
      const { openSocket, url, connectLimitMs } = this.#options;
      const startedAt = Date.now();
      const socket = openSocket(url);
      const timer = setTimeout(() => this.#close(), connectLimitMs());
      this.#socket = socket;
      this.#opening = { timer, reject };
      socket.binaryType = 'arraybuffer';
      socket.onopen = () => {
        clearTimeout(timer);
        this.handshakeMs = Date.now() - startedAt;
        this.#opening = null;
        this.#isOpen = true;
        resolve();
        this.onConnect?.();
      };
      socket.onmessage = ({ data }) => this.#receive(data);
      socket.onclose = () => this.abandon();
      // A close always follows.
      socket.onerror = () => {};
    });
  }

  /** Counts the socket as lost, without waiting for the other side. */
  abandon() {
    const wasOpen = this.#isOpen;
    this.#close();
    if (!wasOpen) return;
    const failures = this.#outbox.takeFailures();
    this.onDisconnect?.();
    failures.forEach(response => this.onMessage?.(response));
  }

  async send(message) {
    if (this.#isOpen) {
      this.#socket.send(message);
      this.#outbox.noteSent(message);
    } else if (!this.#outbox.keep(message)) {
      throw new Error('The SIP socket is closed');
    }
  }

  /** Sends the hang-ups and replies that earlier sockets did not deliver. */
  sendWaiting() {
    this.#outbox.takeWaiting().forEach(message => this.send(message));
  }

  async disconnect() {
    this.#close();
  }

  async dispose() {
    this.#close();
  }

  #close() {
    const socket = this.#socket;
    if (!socket) return;
    // Android ignores the close of a socket that is still connecting.
    const onopen = () => socket.close();
    Object.assign(socket, { onopen, onmessage: null, onclose: null });
    socket.close();
    this.#socket = null;
    this.#isOpen = false;
    clearTimeout(this.#opening?.timer);
    this.#opening?.reject(new Error('The SIP socket did not open'));
    this.#opening = null;
  }

  // Async, so that a message on which sip.js throws cannot crash a phone app.
  async #receive(data) {
    this.#options.onTraffic();
    const text = (
      typeof data === 'string' ? data : new TextDecoder().decode(data)
    ).trimStart();
    if (!text) return;
    this.#outbox.noteReceived(text);
    if (text.startsWith('SIP/2.0 100 ')) await pause(TRYING_DELAY_MS);
    this.onMessage?.(tidyMessage(text));
  }
}
