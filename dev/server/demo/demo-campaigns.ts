import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {confirmSession} from '@vairolar/core/api/tables/sessions';
import type {Cast} from './demo-people';
import type {Stage} from './demo-stage';
import {openAdventure, paySession, seatPlayer} from './demo-tables';

/** Opens the test GMs' campaigns and plays them week by week, up to `until`. */
export const playCampaigns = async (stage: Stage, cast: Cast, until: Date) => {
  const plans = [
    {
      gm: cast.gm,
      priceCents: 3500,
      players: [cast.player, ...cast.crowd.slice(0, 2)],
    },
    {gm: cast.founder, priceCents: 5000, players: cast.crowd.slice(2, 4)},
  ];
  const campaigns = await Promise.all(
    plans.map(async ({gm, priceCents, players}, index) => {
      const table = await openAdventure(
        gm,
        index,
        addDays(stage.ctx.clock.now(), 1),
        {priceCents, seats: 5},
      );
      for (const player of players) {
        await seatPlayer(gm, table, player);
        await paySession(stage, player, table, 0);
      }
      return {gm, players, table};
    }),
  );

  const nights = campaigns
    .flatMap(campaign =>
      campaign.table.sessions.map(({id, startsAt}, index) => ({
        ...campaign,
        id,
        index,
        endsAt: addHours(startsAt, 4),
      })),
    )
    .filter(night => night.endsAt < until)
    .sort((a, b) => a.endsAt.getTime() - b.endsAt.getTime());
  for (const {players, table, id, index, endsAt} of nights) {
    await stage.goTo(endsAt);
    for (const player of players) {
      await player.call(confirmSession, {params: {id}});
      await paySession(stage, player, table, index + 1);
    }
  }
  return campaigns;
};
