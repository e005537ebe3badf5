export interface AccountBalances {
  outstanding: number;
  /** Advances and credit that no bill has taken yet. */
  onAccount: number;
  /** The uninvoiced value of open orders. */
  openOrders: number;
}

export const exposureOf = (account: AccountBalances): number =>
  account.outstanding - account.onAccount + account.openOrders;
