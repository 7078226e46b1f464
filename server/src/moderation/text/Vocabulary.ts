const LETTERS_BY_SUBSTITUTE: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '6': 'g',
  '7': 't',
  '8': 'b',
  '9': 'g',
  '@': 'a',
  $: 's',
  '!': 'i',
  '|': 'i',
  // "1" stands for both "i" and "l".
  l: 'i',
};

// Shorter words are too often one edit away from an ordinary word.
const MIN_TRANSPOSITION_LENGTH = 5;
const MIN_OMISSION_LENGTH = 7;

/** Returns a key that `word` shares with its spellings in digits, symbols and repeated letters. */
function getSkeleton(word: string): string {
  return word
    .replace(/[\d@$!|l]/g, (character) => LETTERS_BY_SUBSTITUTE[character] ?? character)
    .replace(/(.)\1+/g, '$1');
}

/** Returns `word` with two letters swapped or one left out. The first letter always stays. */
function listMisspellings(word: string): string[] {
  const misspellings: string[] = [];
  for (let index = 1; word.length >= MIN_TRANSPOSITION_LENGTH && index < word.length - 1; index++) {
    const prefix = word.slice(0, index);
    misspellings.push(prefix + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2));
    if (word.length >= MIN_OMISSION_LENGTH) misspellings.push(prefix + word.slice(index + 1));
  }
  return misspellings;
}

function getMaskKey(word: string): string {
  return `${word.charAt(0)}${word.length}`;
}

/** The words of the rules, with lookups that undo disguises. On a tie, the word that the rules use first wins. */
export class Vocabulary {
  private readonly prefixes = new Set<string>();
  private readonly wordsBySkeleton = new Map<string, string>();
  private readonly wordsByMisspelling = new Map<string, string>();
  private readonly wordsByMaskKey = new Map<string, string[]>();

  constructor(private readonly words: Set<string>) {
    for (const word of [...words].reverse()) {
      if (/\d/.test(word)) continue;
      for (let length = 1; length <= word.length; length++) this.prefixes.add(word.slice(0, length));
      this.wordsBySkeleton.set(getSkeleton(word), word);
      for (const misspelling of listMisspellings(word)) this.wordsByMisspelling.set(misspelling, word);
      this.wordsByMaskKey.set(getMaskKey(word), [word, ...(this.wordsByMaskKey.get(getMaskKey(word)) ?? [])]);
    }
  }

  has(word: string): boolean {
    return this.words.has(word);
  }

  /** Returns the word that `spelling` stands for: `k1ll`, `kiiill` and `k*ll` are disguises. */
  findWord(spelling: string): string | undefined {
    if (this.has(spelling)) return spelling;
    if (!/[a-z]/.test(spelling)) return undefined;
    if (spelling.includes('*')) {
      return this.wordsByMaskKey
        .get(getMaskKey(spelling))
        ?.find((word) => [...spelling].every((character, index) => character === '*' || character === word[index]));
    }
    const isStylized = /[\d@$!|]|(.)\1\1/.test(spelling);
    return isStylized ? this.wordsBySkeleton.get(getSkeleton(spelling)) : undefined;
  }

  /** Returns the word that `spelling` equals with two letters swapped or one left out, as in `mudrer`. */
  findMisspelledWord(spelling: string): string | undefined {
    return this.wordsByMisspelling.get(spelling);
  }

  /** Splits `letters` into words, preferring long ones. A letter that is in no word becomes a piece of its own. */
  splitWords(letters: string): string[] {
    const scores = new Uint32Array(letters.length + 1);
    const pieceLengths = new Uint8Array(letters.length).fill(1);
    for (let start = letters.length - 1; start >= 0; start--) {
      let bestScore = scores[start + 1] ?? 0;
      for (let end = start + 1; end <= letters.length; end++) {
        const piece = letters.slice(start, end);
        if (!this.prefixes.has(piece)) break;
        const score = piece.length ** 2 + (scores[end] ?? 0);
        if (this.has(piece) && score > bestScore) {
          bestScore = score;
          pieceLengths[start] = piece.length;
        }
      }
      scores[start] = bestScore;
    }
    const pieces: string[] = [];
    for (let start = 0; start < letters.length; start += pieceLengths[start] ?? 1) {
      pieces.push(letters.slice(start, start + (pieceLengths[start] ?? 1)));
    }
    return pieces;
  }
}
