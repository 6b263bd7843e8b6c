import {formatCnpj} from '@brazilian-utils/brazilian-utils/format-cnpj';
import {formatCpf} from '@brazilian-utils/brazilian-utils/format-cpf';
import CurrencyCircleDollar from '@phosphor-icons/core/assets/regular/currency-circle-dollar.svg';
import PixLogo from '@phosphor-icons/core/assets/regular/pix-logo.svg';
import type {WalletChange} from '@vairolar/core/api/money/wallet';
import type {PixKeyKind} from '@vairolar/core/fields/pix-key';
import {networkOf, type UsdtNetwork} from '@vairolar/core/rules/payouts';
import i18next, {t} from 'i18next';

export const METHOD_ICONS = {pix: PixLogo, usdt: CurrencyCircleDollar};

const KEY_FORMATS: Partial<Record<PixKeyKind, (key: string) => string>> = {
  cpf: formatCpf,
  cnpj: key => formatCnpj(key, {version: 2}),
  phone: key => key.replace(/^\+55(\d\d)(\d{5})/, '($1) $2-'),
};

export const formatPixKey = (kind: PixKeyKind, key: string) =>
  KEY_FORMATS[kind]?.(key) ?? key;

/** Only USDT has a network. */
export const methodName = (network: UsdtNetwork | null) =>
  network ? `USDT · ${t(`networks.${network}`, {ns: 'payouts'})}` : 'PIX';

/** A destination as a row, in full so that it can be checked. */
export const destinationRow = ({
  payoutMethod,
  pixKeyKind,
  pixKey,
  usdtAddress,
}: Omit<WalletChange, 'pixKey'> & {pixKey?: string | null}) => {
  if (payoutMethod === 'pix' && pixKeyKind && pixKey) {
    return {
      icon: METHOD_ICONS.pix,
      label: `PIX · ${t(`keyKinds.${pixKeyKind}`, {ns: 'payouts'})}`,
      detail: formatPixKey(pixKeyKind, pixKey),
    };
  }
  return usdtAddress
    ? {
        icon: METHOD_ICONS.usdt,
        label: methodName(networkOf(usdtAddress)),
        detail: usdtAddress,
      }
    : {
        icon: METHOD_ICONS.pix,
        label: t('screens.PayoutDestination'),
        detail: t('destination.none', {ns: 'payouts'}),
      };
};

export const formatMillionths = (
  millionths: number,
  options?: Intl.NumberFormatOptions,
) =>
  (millionths / 1e6).toLocaleString(i18next.language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 6,
    ...options,
  });
