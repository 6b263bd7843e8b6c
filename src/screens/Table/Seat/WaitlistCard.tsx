import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinWaitlist, leaveWaitlist} from '~/api/tables/seats-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import Card from '~/component/Layout/Card';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Text from '~/component/Text';

type Props = {table: TableDetail};

const WaitlistCard = ({table: {id, waitlistPosition: position}}: Props) => {
  const {t} = useTranslation('table');
  const [leaving, setLeaving] = useState(false);
  const join = useAction(() => joinWaitlist(id));
  const leave = useAction(async () => {
    await leaveWaitlist(id);
    setLeaving(false);
  });

  return (
    <Card>
      <View aria-live="polite" className="gap-0.5">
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
          onPress={() => setLeaving(true)}
        />
      ) : (
        <Button
          label={t('waitlist.join')}
          busy={join.busy}
          onPress={join.run}
        />
      )}
      <ConfirmSheet
        danger
        open={leaving}
        onClose={() => setLeaving(false)}
        title={t('waitlist.leaveTitle')}
        message={t('waitlist.leaveText')}
        confirmLabel={t('waitlist.leave')}
        busy={leave.busy}
        onConfirm={leave.run}
      />
    </Card>
  );
};

export default WaitlistCard;
