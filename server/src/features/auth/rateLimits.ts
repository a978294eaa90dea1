import type { Request } from 'express';
import type { RateLimit, RateLimiter } from '../../http/rateLimiter.ts';

const QUARTER_HOUR_SECONDS = 900;
const HOUR_SECONDS = 3600;

// An office shares one client address, so limits on the address alone are wide. The narrow limits
// include the email or the member.

/** Per client address, over all sign-in, code and reset requests. */
export const AUTHENTICATION_LIMIT: RateLimit = {
  name: 'authentication',
  maxCount: 2000,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per client address. */
export const SIGN_UP_LIMIT: RateLimit = {
  name: 'sign_up',
  maxCount: 200,
  windowSeconds: HOUR_SECONDS,
};

/** Per email and client address, so that guesses from elsewhere do not lock the owner out. */
export const SIGN_IN_LIMIT: RateLimit = {
  name: 'sign_in',
  maxCount: 10,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per email, against guesses from many client addresses. */
const DISTRIBUTED_SIGN_IN_LIMIT: RateLimit = {
  name: 'distributed_sign_in',
  maxCount: 100,
  windowSeconds: HOUR_SECONDS,
};

/** Per email, whether or not a user has it. */
export const PASSWORD_RESET_LIMIT: RateLimit = {
  name: 'password_reset',
  maxCount: 5,
  windowSeconds: HOUR_SECONDS,
};

/** Per member. */
export const PASSWORD_CONFIRMATION_LIMIT: RateLimit = {
  name: 'password_confirmation',
  maxCount: 10,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Express has no address for a socket that already closed. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

export async function consumeSignInAttempt(
  rateLimiter: RateLimiter,
  email: string,
  clientAddress: string,
): Promise<void> {
  await rateLimiter.consume(AUTHENTICATION_LIMIT, clientAddress);
  await rateLimiter.consume(SIGN_IN_LIMIT, `${email} ${clientAddress}`);
  await rateLimiter.consume(DISTRIBUTED_SIGN_IN_LIMIT, email);
}

export async function resetSignInAttempts(
  rateLimiter: RateLimiter,
  email: string,
  clientAddress: string,
): Promise<void> {
  await rateLimiter.reset(SIGN_IN_LIMIT, `${email} ${clientAddress}`);
  await rateLimiter.reset(DISTRIBUTED_SIGN_IN_LIMIT, email);
}
