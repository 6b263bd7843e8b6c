import * as payouts from '@vairolar/core/api/money/payouts';
import * as wallet from '@vairolar/core/api/money/wallet';
import {call} from '~/api/call';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';
import {useSendOnce} from '~/api/use-send-once';
import {runtime} from '~/store/runtime';

export const useWallet = () =>
  useQuery(wallet.getWallet, {}, {cache: 'secret'});

export const usePayouts = () =>
  usePagedQuery(payouts.listPayouts, {query: {}}, {cache: 'secret'});

/** With no month, the present one. */
export const useStatement = (month?: string) =>
  useQuery(
    payouts.getStatement,
    {query: {month}},
    {cache: 'secret', keepPrevious: true},
  );

export const saveWallet = (body: Partial<wallet.WalletChange>) =>
  call(wallet.saveWallet, {body});

export const requestDestinationCode = () =>
  call(wallet.requestDestinationCode, {}, {quiet: true});

export const useWithdraw = (
  history: payouts.Payout[] | undefined,
  onDone: (payout: payouts.Payout) => void,
) => {
  const send = useSendOnce(
    (body: payouts.Withdrawal) => call(payouts.withdraw, {body}),
    {stored: history, onDone},
  );
  return (amountCents: number) => send({amountCents});
};

export const shareStatement = async (month: string) => {
  const csv = await call(payouts.getStatementCsv, {query: {month}});
  await runtime().device.shareDocument({
    name: `vai-rolar-${month}.csv`,
    type: 'text/csv',
    // Reading a reply as text can drop the mark that tells Excel it is UTF-8.
    text: csv.replace(/^\ufeff?/, '\ufeff'),
  });
};
