import { v4 as generateUuid } from 'uuid';

/** A seeded linear congruential generator. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 2654435761) >>> 0;
  }

  /** Returns an integer from 0 to limit - 1. */
  readonly generateInteger = (limit: number): number => {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return Math.floor((this.state / 2 ** 32) * limit);
  };

  readonly generateId = (): string =>
    generateUuid({ random: Uint8Array.from({ length: 16 }, () => this.generateInteger(256)) });

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.generateInteger(items.length)];
  }
}
