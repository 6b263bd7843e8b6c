import Check from '@phosphor-icons/core/assets/regular/check.svg';
import Scales from '@phosphor-icons/core/assets/regular/scales.svg';
import {useNavigation} from '@react-navigation/native';
import type {Session} from '@vairolar/core/api/tables/sessions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {confirmSession} from '~/api/tables/seats-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import {formatInstant} from '~/utils/dates';
import {haptic} from '~/utils/haptics';
import {toast} from '~/utils/toast';

type Props = {session: Session};

const PastActions = ({
  session: {id, actions, mine, releaseAt, utcOffsetMin},
}: Props) => {
  const {t} = useTranslation('table');
  const {navigate} = useNavigation();
  const largeText = useLargeText();
  const confirm = useAction(async () => {
    await confirmSession(id);
    haptic('success');
    toast(t('past.thanks'));
  });
  const paymentId = mine?.paymentId ?? undefined;
  const disputable = actions.includes('dispute');
  const confirmable = actions.includes('confirm');
  const showsCase = mine?.disputed && paymentId;
  // With nothing left to decide, the lone button stands beside the chips.
  const compact = !(confirmable || disputable || showsCase || largeText);
  const moneyNote = [
    confirmable && t('past.confirmReleases'),
    releaseAt &&
      t('past.disputeBy', {when: formatInstant(releaseAt, utcOffsetMin)}),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View className={compact ? '-my-1.5 -mr-4 ml-auto' : 'w-full gap-1'}>
      {disputable && moneyNote ? (
        <Text variant="small" tone="muted" className="pb-2">
          {moneyNote}
        </Text>
      ) : null}
      {confirmable && (
        <Button
          icon={Check}
          label={t('past.confirm')}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      )}
      {showsCase ? (
        <Button
          variant="tonal"
          icon={Scales}
          label={t('past.seeDispute')}
          onPress={() => navigate('DisputeCase', {paymentId})}
        />
      ) : (
        <Button
          variant="quiet"
          label={t('past.report')}
          onPress={() =>
            navigate('ReportProblem', {
              sessionId: id,
              paymentId: disputable ? paymentId : undefined,
            })
          }
        />
      )}
    </View>
  );
};

export default PastActions;
