import CreditCard from '@phosphor-icons/core/assets/regular/credit-card.svg';
import type {Bill, Payment} from '@vairolar/core/api/money/payments';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '~/component/Button/Button';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import Countdown from '~/screens/Payments/Paying/Countdown';
import {runtime} from '~/store/runtime';

type Props = {bill: Bill; charge: Payment; url: string; onSwitch: () => void};

const CardCharge = ({bill, charge, url, onSwitch}: Props) => {
  const {t} = useTranslation('payments');
  const {CardPage} = runtime().device;
  const {bottom} = useSafeAreaInsets();
  // The window does not shrink for the keyboard, so the web view is made to.
  const keyboard = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const [failed, setFailed] = useState(false);

  return (
    <View
      className="flex-1 bg-page"
      style={{paddingBottom: Math.max(bottom, keyboard)}}>
      <View className="w-full max-w-2xl flex-row flex-wrap items-center justify-between gap-x-3 self-center px-4">
        <Countdown bill={bill} charge={charge} />
        <Button
          fixed
          className="-mx-4"
          variant="quiet"
          label={t('switchMethod')}
          onPress={onSwitch}
        />
      </View>
      {failed ? (
        <Page>
          <EmptyState
            icon={CreditCard}
            title={t('card.notLoaded')}
            text={t('card.notLoadedText')}>
            <Button
              variant="tonal"
              label={t('buttons.retry')}
              onPress={() => setFailed(false)}
            />
          </EmptyState>
        </Page>
      ) : (
        <CardPage url={url} onFailure={() => setFailed(true)} />
      )}
    </View>
  );
};

export default CardCharge;
