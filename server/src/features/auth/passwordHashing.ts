import { hash, verify } from '@node-rs/argon2';
import PQueue from 'p-queue';

// Each argon2 run takes 19 MB, so a burst of sign-ins must not run them all at once.
const hashQueue = new PQueue({ concurrency: 1 });

export function hashPassword(password: string): Promise<string> {
  return hashQueue.add(() => hash(password), { throwOnTimeout: true });
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return hashQueue.add(() => verify(passwordHash, password), { throwOnTimeout: true });
}
