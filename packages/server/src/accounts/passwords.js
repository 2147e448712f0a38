import { hash, verify } from '@node-rs/argon2';

// OWASP's first choice for Argon2id, which is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether й and ў are one code point or two.
export const hashPassword = password => hash(password.normalize(), COST);

/** Takes as long without a stored hash, so that timing reveals no names. */
export const checkPassword = (passwordHash, password) =>
  passwordHash
    ? verify(passwordHash, password.normalize())
    : hashPassword(password).then(() => false);
