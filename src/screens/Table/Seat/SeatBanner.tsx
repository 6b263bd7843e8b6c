import HourglassMedium from '@phosphor-icons/core/assets/regular/hourglass-medium.svg';
import Timer from '@phosphor-icons/core/assets/regular/timer.svg';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {pressingPayment} from '~/screens/Table/Seat/main-action';
import WaitlistCard from '~/screens/Table/Seat/WaitlistCard';
import {useNow} from '~/store/clock';
import {formatInstant} from '~/utils/dates';
import {formatMoney, personName} from '~/utils/labels';

type Props = {table: TableDetail};

/** Why the table takes no requests, if it does not. */
const obstacleOf = ({status, sessions, actions}: TableDetail) => {
  if (status === 'closed') {
    return 'closed';
  }
  if (!sessions.some(session => session.status === 'scheduled')) {
    return 'noSessions';
  }
  return actions.length === 0 ? 'unavailable' : undefined;
};

/** Where the viewer stands at this table. */
const SeatBanner = ({table}: Props) => {
  const {t} = useTranslation('table');
  const due = pressingPayment(table, useNow());
  const {membership, actions} = table;
  const obstacle = obstacleOf(table);
  const ending =
    membership?.status === 'declined' ? 'declined' : membership?.reason;
  const refundNote = table.priceCents > 0 ? ` ${t('unplayedRefunded')}` : '';

  return (
    <>
      {obstacle && (
        <Banner
          tone="muted"
          title={t(`obstacles.${obstacle}.title`)}
          text={
            t(`obstacles.${obstacle}.text`) +
            (obstacle === 'closed' ? refundNote : '')
          }
        />
      )}
      {ending && ending !== 'closed' && ending !== 'withdrawn' && (
        <Banner
          tone="muted"
          text={
            t(`endings.${ending}`) + (ending === 'removed' ? refundNote : '')
          }
        />
      )}
      {membership?.status === 'requested' && (
        <Banner
          icon={HourglassMedium}
          title={t('requested.title')}
          text={[
            t(table.priceCents > 0 ? 'requested.paid' : 'requested.free', {
              gm: personName(table.gm),
            }),
            membership.message &&
              t('requested.message', {message: membership.message}),
          ]
            .filter(Boolean)
            .join('\n\n')}
        />
      )}
      {due && (
        <Banner
          tone="warn"
          icon={Timer}
          title={t('due.title')}
          text={t('due.text', {
            price: formatMoney(table.priceCents),
            when: formatInstant(due.dueAt, table.utcOffsetMin),
          })}
        />
      )}
      {membership?.status === 'accepted' && !due && !obstacle && (
        <Banner tone="good" text={t('seated')} />
      )}
      {(actions.includes('join_waitlist') ||
        actions.includes('leave_waitlist')) && <WaitlistCard table={table} />}
    </>
  );
};

export default SeatBanner;
