import { createHash } from 'node:crypto';

/** Random choices that a seed repeats. */
export class Chance {
  private draws = 0;

  constructor(private readonly seed: string) {}

  private next(): number {
    const digest = createHash('sha1').update(`${this.seed}/${this.draws++}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  happens(probability: number): boolean {
    return this.next() < probability;
  }

  /** A whole number, both ends included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.next() * (high - low + 1));
  }

  pick<const T>(options: readonly T[]): T {
    return options[this.between(0, options.length - 1)]!;
  }
}
