import { createHash, randomBytes } from 'node:crypto';

/** A URL-safe secret of 256 random bits. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The stored form of a random secret. Passwords need argon2 instead. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
