import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// The library's defaults are OWASP's: argon2id, 19 MiB, two passes.
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Without a hash it does the same work, so that an unknown user takes as long as a wrong password. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

/** Without the characters that are misread over the phone. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export const makeUpPassword = (): string =>
  Array.from({ length: 12 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
