import {walletChange, type Wallet} from '@vairolar/core/api/money/wallet';
import {goOnWithLastCode} from '~/api/accounts/go-on-with-last-code';
import {ApiError} from '~/api/api-error';
import {requestDestinationCode, saveWallet} from '~/api/money/payouts-api';
import {useForm} from '~/api/use-form';
import {$pendingChange} from '~/screens/Payouts/Destination/pending-change';
import {formatPixKey} from '~/screens/Payouts/payout-labels';

export const useDestinationForm = (wallet: Wallet, onSaved: () => void) =>
  useForm(
    walletChange,
    {
      payoutMethod: wallet.payoutMethod ?? 'pix',
      pixKeyKind: wallet.pixKeyKind,
      pixKey:
        wallet.pixKeyKind && wallet.pixKey
          ? formatPixKey(wallet.pixKeyKind, wallet.pixKey)
          : '',
      usdtAddress: wallet.usdtAddress ?? '',
    },
    {
      toInput: ({payoutMethod, usdtAddress, ...pix}) =>
        payoutMethod === 'pix'
          ? {payoutMethod, ...pix}
          : {payoutMethod, usdtAddress},
      // The server decides which changes take a code.
      onSubmit: async change => {
        try {
          await saveWallet(change);
          onSaved();
        } catch (error) {
          if (!(error instanceof ApiError && error.code === 'code_needed')) {
            throw error;
          }
          await requestDestinationCode().catch(goOnWithLastCode);
          $pendingChange.set(change);
        }
      },
    },
  );
