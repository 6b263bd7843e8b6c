import ArrowsClockwise from '@phosphor-icons/core/assets/regular/arrows-clockwise.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {resetFeedLink} from '~/api/messages/notices-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import Section from '~/component/Layout/Section';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {toast} from '~/utils/toast';

type Props = {onReset: () => Promise<void>};

const ResetFeedLink = ({onReset}: Props) => {
  const {t} = useTranslation('calendar');
  const [asking, setAsking] = useState(false);
  const reset = useAction(async () => {
    await resetFeedLink();
    await onReset();
    setAsking(false);
    toast(t('reset.done'));
  });

  return (
    <Section title={t('private')} detail={t('privateHint')}>
      <Button
        variant="tonal"
        icon={ArrowsClockwise}
        label={t('reset.start')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.confirm')}
        danger
        busy={reset.busy}
        onConfirm={reset.run}
      />
    </Section>
  );
};

export default ResetFeedLink;
