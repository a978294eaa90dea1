export interface Mention {
  id: string;
  name: string;
}

export interface TextSegment {
  text: string;
  mention?: Mention;
}

/** A digit or a cased letter. Scripts without case put no spaces between words. */
function isWordCharacter(character: string): boolean {
  return /\d/.test(character) || character.toLowerCase() !== character.toUpperCase();
}

function isMentionAt(text: string, index: number, { name }: Mention): boolean {
  const endIndex = index + 1 + name.length;
  return (
    text.slice(index + 1, endIndex).toLowerCase() === name.toLowerCase() &&
    !isWordCharacter(text.charAt(index - 1)) &&
    !isWordCharacter(text.charAt(endIndex))
  );
}

/** Splits `text` at each `@Full Name` of `candidates`. Of two matching names the longer wins. */
export function splitMentions(text: string, candidates: readonly Mention[]): TextSegment[] {
  const sortedCandidates = [...candidates].sort(
    (first, second) => second.name.length - first.name.length,
  );
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const mention = sortedCandidates.find(candidate => isMentionAt(text, index, candidate));
    if (mention && index >= startIndex) {
      const endIndex = index + 1 + mention.name.length;
      segments.push(
        { text: text.slice(startIndex, index) },
        { text: text.slice(index, endIndex), mention },
      );
      startIndex = endIndex;
    }
  }
  segments.push({ text: text.slice(startIndex) });
  return segments.filter(segment => segment.text !== '');
}

/** Each of `candidates` that `text` mentions, once. */
export function findMentions(text: string, candidates: readonly Mention[]): Mention[] {
  return [...new Set(splitMentions(text, candidates).flatMap(segment => segment.mention ?? []))];
}
