import type {WalletChange} from '@vairolar/core/api/money/wallet';
import {savedAtom} from '~/store/saved-atom';

/** A change that waits for its code. Saved, as the app may be killed while its user reads their mail. */
export const $pendingChange = savedAtom<WalletChange | null>(
  'pending-destination',
  null,
  {vault: 'secret'},
);
