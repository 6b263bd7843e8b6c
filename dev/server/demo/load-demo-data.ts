import {addDays} from 'date-fns/addDays';
import type pg from 'pg';
import {
  listNotices,
  markNoticesRead,
} from '@vairolar/core/api/messages/notices';
import {requestSeat} from '@vairolar/core/api/tables/seats';
import type {Settings} from '../../../server/src/settings';
import {playCampaigns} from './demo-campaigns';
import {signUpCast, type Cast} from './demo-people';
import {openStage, type Actor, type Stage} from './demo-stage';
import {
  ADVENTURE_COUNT,
  openAdventure,
  paySession,
  pick,
  seatPlayer,
} from './demo-tables';

const HISTORY_DAYS = 30;

const readInbox = async ({call}: Actor) => {
  const [newest] = (await call(listNotices, {query: {}})).items;
  if (newest) {
    await call(markNoticesRead, {body: {upToId: newest.id}});
  }
};

const openLocalTable = async (stage: Stage, cast: Cast, index: number) => {
  const gm = pick(cast.localGms, index);
  const table = await openAdventure(
    gm,
    index,
    addDays(stage.ctx.clock.now(), 2),
  );
  for (
    let seat = 0;
    seat < (table.priceCents ? index % 2 : index % 3);
    seat++
  ) {
    const player = pick(cast.crowd, index + seat);
    await seatPlayer(gm, table, player);
    await paySession(stage, player, table, 0);
  }
};

/** Fills an empty database, through the same calls that the app makes. */
export const loadDemoData = async (settings: Settings, store: pg.Pool) => {
  console.log('Loading demo data…');
  const today = new Date();
  const stage = openStage(settings, store, addDays(today, -HISTORY_DAYS));
  const cast = await signUpCast(stage);
  const campaigns = await playCampaigns(stage, cast, today);
  await Promise.all([cast.player, cast.gm, cast.founder].map(readInbox));
  await stage.goTo(today);

  for (const [index, {table}] of campaigns.entries()) {
    await pick(cast.crowd, index + 6).call(requestSeat, {
      body: {
        tableId: table.id,
        message:
          'Oi! Joguei só duas vezes, mas aprendo rápido e levo pão de queijo.',
      },
    });
  }
  const indexes = Array.from(
    {length: ADVENTURE_COUNT},
    (_, index) => index,
  ).slice(campaigns.length);
  while (indexes.length > 0) {
    await Promise.all(
      indexes.splice(0, 4).map(index => openLocalTable(stage, cast, index)),
    );
  }
  await stage.goTo(today);
  await stage.app.close();
};
