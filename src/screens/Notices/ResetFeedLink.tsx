import ArrowsClockwise from '@phosphor-icons/core/assets/regular/arrows-clockwise.svg';
import {useTranslation} from 'react-i18next';
import {resetFeedLink} from '~/api/messages/notices-api';
import {useConfirmation} from '~/api/use-confirmation';
import Button from '~/component/Button/Button';
import Section from '~/component/Layout/Section';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';

type Props = {onReset: () => Promise<void>};

const ResetFeedLink = ({onReset}: Props) => {
  const {t} = useTranslation('calendar');
  const reset = useConfirmation(
    () => resetFeedLink().then(onReset),
    t('reset.done'),
  );

  return (
    <Section title={t('private')} detail={t('privateHint')}>
      <Button
        variant="tonal"
        icon={ArrowsClockwise}
        label={t('reset.start')}
        onPress={reset.ask}
      />
      <ConfirmSheet
        {...reset.sheet}
        danger
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.confirm')}
      />
    </Section>
  );
};

export default ResetFeedLink;
