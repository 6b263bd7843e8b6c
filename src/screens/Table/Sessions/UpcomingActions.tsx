import {useNavigation} from '@react-navigation/native';
import type {Session} from '@vairolar/core/api/tables/sessions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {unskipSession} from '~/api/tables/seats-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import {useLargeText} from '~/component/large-text';
import BackOutSheet from '~/screens/Table/Seat/BackOutSheet';
import {isPressing} from '~/screens/Table/Seat/main-action';
import {useNow} from '~/store/clock';

type Props = {session: Session; when: string};

const UpcomingActions = ({
  session: {id, tableId, actions, mine, utcOffsetMin},
  when,
}: Props) => {
  const {t} = useTranslation('table');
  const {navigate} = useNavigation();
  const now = useNow();
  const largeText = useLargeText();
  const [skipping, setSkipping] = useState(false);
  const unskip = useAction(() => unskipSession(id));
  // A skip is offered again when the session changed after it, and its money can now come back.
  const skipped = mine?.standing === 'skipping';
  const onlySkips = !actions.includes('pay') && !actions.includes('unskip');

  return (
    <View
      className={`gap-1 ${largeText ? 'w-full flex-col-reverse' : 'max-w-full grow flex-row flex-wrap justify-end'}`}>
      {actions.includes('skip') && (
        <Button
          variant="quiet"
          className={onlySkips && !largeText ? '-my-1.5 -mr-4' : 'm-0'}
          label={t(skipped ? 'skip.claimRefund' : 'skip.ask')}
          onPress={() => setSkipping(true)}
        />
      )}
      {actions.includes('unskip') && (
        <Button
          variant="tonal"
          label={t('skip.undo')}
          busy={unskip.busy}
          onPress={unskip.run}
        />
      )}
      {actions.includes('pay') && (
        <Button
          variant={
            mine?.dueAt && isPressing(mine.dueAt, now) ? 'filled' : 'tonal'
          }
          label={t(skipped ? 'skip.payToReturn' : 'sessions.pay')}
          onPress={() => navigate('Checkout', {tableId, sessionId: id})}
        />
      )}
      <BackOutSheet
        way="skip"
        id={id}
        name={when}
        utcOffsetMin={utcOffsetMin}
        open={skipping}
        onClose={() => setSkipping(false)}
      />
    </View>
  );
};

export default UpcomingActions;
