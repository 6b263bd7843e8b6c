import type {GmSession} from '@vairolar/core/api/tables/gm';
import {t} from 'i18next';
import {formatMoney} from '~/utils/labels';
import type {Tone} from '~/utils/palette';

const STATUS_TONES = {
  confirmed: 'good',
  cancelled: 'muted',
  disputed: 'bad',
} as const;

/** Null for a session that is simply on the calendar. */
export const sessionChip = (
  session: GmSession,
): {label: string; tone: Tone} | null => {
  const {status, quorum} = session;
  if (status === 'awaiting_confirmation') {
    return session.actions.includes('confirm')
      ? {label: t('gm:sessions.toConfirm'), tone: 'warn'}
      : {label: t('gm:sessions.gmConfirmed'), tone: 'accent'};
  }
  if (status !== 'scheduled') {
    return {label: t(`sessionStatuses.${status}`), tone: STATUS_TONES[status]};
  }
  if (session.started) {
    return {label: t('gm:sessions.underWay'), tone: 'accent'};
  }
  if (!quorum) {
    return null;
  }
  return quorum.runAnyway || quorum.players >= quorum.minPlayers
    ? {label: t('gm:sessions.isOn'), tone: 'good'}
    : {label: t('gm:sessions.short', quorum), tone: 'warn'};
};

/** Such as "3 coming · 1 to pay". Empty when nobody has a seat. */
export const headCount = (session: GmSession) =>
  session.started
    ? t('gm:sessions.players', {count: session.coming})
    : (['coming', 'unpaid', 'skipping'] as const)
        .filter(group => session[group] > 0)
        .map(group => t(`gm:sessions.${group}`, {count: session[group]}))
        .join(' · ');

/** The GM's share. Empty when there is none. */
export const sessionMoney = (session: GmSession) =>
  (['held', 'released'] as const)
    .filter(kind => session[`${kind}Cents`] > 0)
    .map(kind =>
      t(`gm:money.${kind}`, {amount: formatMoney(session[`${kind}Cents`])}),
    )
    .join(' · ');
