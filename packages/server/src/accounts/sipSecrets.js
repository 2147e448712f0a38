import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const FORMAT = 'v1';

export const sealSecret = (key, secret) => {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, iv);
  const body = Buffer.concat([cipher.update(secret, 'utf8'), cipher.final()]);
  const parts = [iv, cipher.getAuthTag(), body];
  return [FORMAT, ...parts.map(part => part.toString('base64url'))].join('.');
};

export const openSecret = (key, sealed) => {
  const [iv, tag, body] = sealed
    .split('.')
    .slice(1)
    .map(part => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, key, iv).setAuthTag(tag);
  try {
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  } catch {
    throw new Error('SECRET_KEY is not the key that sealed this SIP secret');
  }
};
