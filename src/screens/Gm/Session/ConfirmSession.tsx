import SealCheck from '@phosphor-icons/core/assets/regular/seal-check.svg';
import type {GmSession} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {confirmSession} from '~/api/tables/seats-api';
import FloatingAction from '~/component/Button/FloatingAction';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {useConfirmation} from '~/api/use-confirmation';
import {formatMoney} from '~/utils/labels';

type Props = {session: GmSession};

const ConfirmSession = ({session: {id, status, heldCents}}: Props) => {
  const {t} = useTranslation('gm');
  const {ask, sheet} = useConfirmation(
    () => confirmSession(id),
    t('confirmation.done'),
  );
  return (
    <>
      <FloatingAction
        icon={SealCheck}
        label={t('confirmation.action')}
        onPress={ask}
      />
      <ConfirmSheet
        {...sheet}
        title={t('confirmation.title')}
        message={
          heldCents > 0
            ? t(
                status === 'disputed'
                  ? 'confirmation.disputedText'
                  : 'confirmation.paidText',
                {amount: formatMoney(heldCents)},
              )
            : t('confirmation.freeText')
        }
        confirmLabel={t('confirmation.confirm')}
      />
    </>
  );
};

export default ConfirmSession;
