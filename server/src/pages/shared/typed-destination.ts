import {walletChange} from '@vairolar/core/api/money/wallet';
import type {Language} from '@vairolar/core/language';
import {cleanInput} from '../../routes/http/serve';

type Form = Record<string, unknown>;

const changeIn = ({kind, destination}: Form) => {
  if (kind === 'usdt') {
    return {payoutMethod: 'usdt', usdtAddress: destination};
  }
  return kind || destination
    ? {payoutMethod: 'pix', pixKeyKind: kind || null, pixKey: destination}
    : {};
};

/** Where a form says to send payouts. With both fields left empty, nothing changes. */
export const typedDestination = (form: Form, language: Language) =>
  cleanInput(walletChange, changeIn(form), language);
