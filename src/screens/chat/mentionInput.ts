import { MAX_NAME_LENGTH } from '../../../server/src/domain/limits.ts';

const MENTION_FRAGMENT = /(?:^|\s)@([^@\n]*)$/;

/** The first word after a trailing `@`, which narrows the member list on the server. */
export function getMentionSearch(text: string): string | undefined {
  const firstWord = MENTION_FRAGMENT.exec(text)?.[1]?.split(' ')[0];
  return firstWord ? firstWord.slice(0, MAX_NAME_LENGTH) : undefined;
}

/** Whether `text` ends with `@` and the start of one of the words of `name`. */
export function isMentionPrefix(text: string, name: string): boolean {
  const fragment = MENTION_FRAGMENT.exec(text)?.[1];
  return fragment !== undefined && ` ${name.toLowerCase()}`.includes(` ${fragment.toLowerCase()}`);
}

/** Replaces the fragment after the last `@` of `text` with `name`. */
export function completeMention(text: string, name: string): string {
  return `${text.slice(0, text.lastIndexOf('@'))}@${name} `;
}
