import ArrowsClockwise from '@phosphor-icons/core/assets/regular/arrows-clockwise.svg';
import Receipt from '@phosphor-icons/core/assets/regular/receipt.svg';
import {useNavigation} from '@react-navigation/native';
import type {Wallet} from '@vairolar/core/api/money/wallet';
import {MIN_PAYOUT_CENTS} from '@vairolar/core/rules/payouts';
import {useTranslation} from 'react-i18next';
import {saveWallet} from '~/api/money/payouts-api';
import {useAction} from '~/api/use-action';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import SwitchRow from '~/component/Rows/SwitchRow';
import {destinationRow} from '~/screens/Payouts/payout-labels';
import type {Navigation} from '~/types/routes';
import {formatMoney} from '~/utils/labels';
import {toast} from '~/utils/toast';

type Props = {wallet: Wallet};

const PayoutSettings = ({wallet}: Props) => {
  const {t} = useTranslation('payouts');
  const navigation = useNavigation<Navigation>();
  const automate = useAction(async (autoWithdraw: boolean) => {
    await saveWallet({autoWithdraw});
    toast(t(autoWithdraw ? 'automatic.on' : 'automatic.off'));
  });
  return (
    <RowGroup>
      <LinkRow
        {...destinationRow(wallet)}
        onPress={() => navigation.navigate('PayoutDestination')}
      />
      {wallet.payoutMethod && (
        <SwitchRow
          icon={ArrowsClockwise}
          label={t('automatic.label')}
          detail={t('automatic.detail', {
            minimum: formatMoney(MIN_PAYOUT_CENTS),
          })}
          value={wallet.autoWithdraw}
          onChange={automate.run}
          disabled={automate.busy}
        />
      )}
      <LinkRow
        icon={Receipt}
        label={t('screens.Statement')}
        detail={t('statement.detail')}
        onPress={() => navigation.navigate('Statement')}
      />
    </RowGroup>
  );
};

export default PayoutSettings;
