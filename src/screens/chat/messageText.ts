import { splitMentions, type TextSegment } from '../../../server/src/domain/mentions.ts';
import type { Message } from '../../api/chat';

// The last character excludes punctuation, which belongs to the sentence around the link.
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)'"”])/;

export type BodySegment = TextSegment & { isLink?: boolean };

/** Splits a body into plain text, web links and mentions. */
export function splitBody({ body, mentions }: Pick<Message, 'body' | 'mentions'>): BodySegment[] {
  // With a capturing group, `split` puts each match at an odd index.
  return body
    .split(LINK_PATTERN)
    .flatMap<BodySegment>((text, index) =>
      index % 2 === 1 ? { text, isLink: true } : splitMentions(text, mentions),
    );
}
