import type { Command } from './command';

/** Lets features that a feature must not import join its transaction. */
export class TradeEvent<Facts> {
  /** List the result in a feature's `reactions`. */
  on(react: (tx: Command, facts: Facts) => Promise<void>): Reaction {
    return { event: this, react };
  }

  async emit(tx: Command, facts: Facts): Promise<void> {
    for (const { event, react } of tx.reactions) if (event === this) await react(tx, facts as never);
  }
}

export interface Reaction {
  event: unknown;
  react: (tx: Command, facts: never) => Promise<void>;
}
