import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinWaitlist, leaveWaitlist} from '~/api/tables/seats-api';
import {useAction} from '~/api/use-action';
import {useConfirmation} from '~/api/use-confirmation';
import Button from '~/component/Button/Button';
import Card from '~/component/Layout/Card';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Text from '~/component/Text';
import {toast} from '~/utils/toast';

type Props = {table: TableDetail};

const WaitlistCard = ({table: {id, waitlistPosition: position}}: Props) => {
  const {t} = useTranslation('table');
  const join = useAction(async () => {
    await joinWaitlist(id);
    toast(t('waitlist.joined'));
  });
  const leaving = useConfirmation(() => leaveWaitlist(id), t('waitlist.left'));

  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="strong">
          {position ? t('waitlist.place', {position}) : t('waitlist.title')}
        </Text>
        <Text variant="small" tone="muted">
          {t('waitlist.text')}
        </Text>
      </View>
      {position ? (
        <Button
          variant="tonal"
          label={t('waitlist.leave')}
          onPress={leaving.ask}
        />
      ) : (
        <Button
          label={t('waitlist.join')}
          busy={join.busy}
          onPress={join.run}
        />
      )}
      <ConfirmSheet
        {...leaving.sheet}
        danger
        title={t('waitlist.leaveTitle')}
        message={t('waitlist.leaveText')}
        confirmLabel={t('waitlist.leave')}
      />
    </Card>
  );
};

export default WaitlistCard;
