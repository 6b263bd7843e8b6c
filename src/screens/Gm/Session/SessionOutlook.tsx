import type {GmSession} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {formatInstant} from '~/utils/dates';

type Props = {session: GmSession};

/** Why a session was cancelled, or what its money waits for. */
const SessionOutlook = ({session}: Props) => {
  const {t} = useTranslation('gm');
  const {cancelReason, releaseAt, heldCents} = session;
  if (cancelReason) {
    return (
      <Banner tone="muted" text={t(`session.cancelReasons.${cancelReason}`)} />
    );
  }
  if (session.status === 'disputed') {
    return <Banner tone="bad" text={t('session.disputed')} />;
  }
  return releaseAt ? (
    <Banner
      text={t(heldCents > 0 ? 'session.releaseAt' : 'session.confirmedAt', {
        when: formatInstant(releaseAt, session.utcOffsetMin),
      })}
    />
  ) : null;
};

export default SessionOutlook;
