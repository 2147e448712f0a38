/** A refusal that people should see: `code` picks the words they read. */
export class Refusal extends Error {
  constructor(code, message = code, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    Object.assign(this, details);
  }
}
