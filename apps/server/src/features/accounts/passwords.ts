import { randomInt } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';

// The library's defaults are OWASP's: argon2id, 19 MiB, two passes.
export const hashPassword = (password: string): Promise<string> => hash(password);

const LIGHT_KIB = 1024;

/** A made-up password has 59 random bits and dies at first use, so it needs no stretching. An import makes thousands. */
export const hashMadeUpPassword = (password: string): string =>
  hashSync(password, { memoryCost: LIGHT_KIB, timeCost: 1 });

/** Without a full hash it does the same work, so that an unknown user takes as long as a wrong password. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (!passwordHash || passwordHash.includes(`m=${LIGHT_KIB},`)) await hash(password);
  return passwordHash ? verify(passwordHash, password) : false;
}

/** Without the characters that are misread over the phone. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export const makeUpPassword = (): string =>
  Array.from({ length: 12 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
