export const MIN_PAYOUT_CENTS = 2000;

export const USDT_NETWORKS = ['trc20', 'erc20'] as const;
export type UsdtNetwork = (typeof USDT_NETWORKS)[number];

/** The network that an address, or the start of one, belongs to. */
export const networkOf = (address: string): UsdtNetwork | null => {
  if (/^0x/i.test(address)) {
    return 'erc20';
  }
  return address.startsWith('T') ? 'trc20' : null;
};
