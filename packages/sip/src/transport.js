const CONNECT_TIMEOUT_MS = 5000;

/**
 * sip.js's transport, on a socket that can be given up at once: closing a
 * half-open one takes a minute. It reports a loss and never retries.
 */
export class SocketTransport {
  #socket = null;
  #opening = null;
  #isOpen = false;
  #options;

  constructor(logger, options) {
    this.#options = options;
    this.protocol = options.url.startsWith('wss') ? 'WSS' : 'WS';
  }

  isConnected() {
    return this.#isOpen;
  }

  connect() {
    if (this.#isOpen) return Promise.resolve();
    this.abandon();
    return new Promise((resolve, reject) => {
      const socket = this.#options.openSocket(this.#options.url);
      const timer = setTimeout(() => this.abandon(), CONNECT_TIMEOUT_MS);
      this.#socket = socket;
      this.#opening = { timer, reject };
      socket.onopen = () => {
        clearTimeout(timer);
        this.#opening = null;
        this.#isOpen = true;
        resolve();
        this.onConnect?.();
      };
      socket.onmessage = ({ data }) => this.#receive(data);
      socket.onclose = () => this.#lose();
      // A close always follows.
      socket.onerror = () => {};
    });
  }

  /** Forgets the socket without waiting for the other side. */
  abandon() {
    const socket = this.#socket;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    this.#socket = null;
    this.#isOpen = false;
    clearTimeout(this.#opening?.timer);
    this.#opening?.reject(new Error('The SIP socket did not open'));
    this.#opening = null;
  }

  async send(message) {
    if (!this.#isOpen) throw new Error('The SIP socket is closed');
    this.#socket.send(message);
  }

  async disconnect() {
    this.abandon();
  }

  async dispose() {
    this.abandon();
  }

  #receive(data) {
    this.#options.onTraffic();
    if (typeof data === 'string' && data.trim()) this.onMessage?.(data);
  }

  #lose() {
    const wasOpen = this.#isOpen;
    this.abandon();
    if (wasOpen) this.onDisconnect?.();
  }
}
