import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWallet} from '~/api/money/payouts-api';
import Section from '~/component/Layout/Section';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import {destinationRow} from '~/screens/Payouts/payout-labels';

type Props = {amount: string; destination: string};

/** Where the balance goes, while it can still be changed. */
const LastPayout = ({amount, destination}: Props) => {
  const {t} = useTranslation('settings');
  const {navigate} = useNavigation();
  const {data: wallet} = useWallet();
  return (
    <Section
      title={t('deletion.balance')}
      detail={t('deletion.payout', {amount})}>
      <RowGroup>
        <LinkRow
          {...(wallet ? destinationRow(wallet) : {label: destination})}
          onPress={() => navigate('PayoutDestination')}
        />
      </RowGroup>
    </Section>
  );
};

export default LastPayout;
