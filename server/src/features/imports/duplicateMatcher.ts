import { createHash } from 'node:crypto';

function createDigest(key: string): string {
  return createHash('sha256').update(key).digest('base64');
}

/** Matches each stored key once, so that identical rows of one file are all kept. */
export class DuplicateMatcher {
  /** By digest, since a key can hold a long note. */
  private readonly unmatchedCounts = new Map<string, number>();

  addStoredKey(key: string): void {
    const digest = createDigest(key);
    this.unmatchedCounts.set(digest, (this.unmatchedCounts.get(digest) ?? 0) + 1);
  }

  matchKey(key: string): boolean {
    const digest = createDigest(key);
    const unmatchedCount = this.unmatchedCounts.get(digest) ?? 0;
    if (unmatchedCount > 1) {
      this.unmatchedCounts.set(digest, unmatchedCount - 1);
    } else {
      this.unmatchedCounts.delete(digest);
    }
    return unmatchedCount > 0;
  }
}
