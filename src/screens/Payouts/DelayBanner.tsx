import ShieldCheck from '@phosphor-icons/core/assets/regular/shield-check.svg';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {useLocalTime} from '~/screens/Payouts/use-local-time';

type Props = {until: string | null};

const DelayBanner = ({until}: Props) => {
  const {t} = useTranslation('payouts');
  const localTime = useLocalTime();
  return until ? (
    <Banner
      tone="warn"
      icon={ShieldCheck}
      title={t('delay.title')}
      text={t('delay.text', {when: localTime(until)})}
    />
  ) : null;
};

export default DelayBanner;
