import type {Day} from 'date-fns';
import {lightFormat} from 'date-fns/lightFormat';
import {nextDay} from 'date-fns/nextDay';
import {startPayment} from '@vairolar/core/api/money/payments';
import {acceptRequest, requestSeat} from '@vairolar/core/api/tables/seats';
import {createTable, type TableDetail} from '@vairolar/core/api/tables/tables';
import type {RequestOf} from '@vairolar/core/endpoint';
import {movedBy} from '@vairolar/core/rules/geo';
import type {Style} from '@vairolar/core/rules/styles';
import adventures from './adventures.json';
import type {Actor, Stage} from './demo-stage';
import districts from './districts.json';

type Form = RequestOf<typeof createTable>['body'];

export const ADVENTURE_COUNT = adventures.length;

const TIMES: [Day, string][] = [
  [6, '19:00'],
  [5, '19:30'],
  [0, '14:00'],
  [6, '14:00'],
  [4, '20:00'],
  [3, '19:30'],
  [0, '09:00'],
];

/** Goes round a list, so that an index picks a varied but repeatable choice. */
export const pick = <Item>(list: readonly Item[], index: number) =>
  list[index % list.length] as Item;

const placeOf = (index: number) => {
  const district = pick(districts, index);
  const isPublic = index % 2 === 0;
  return {
    format: 'in_person',
    venue: isPublic ? 'public' : 'home',
    bring: 'Lápis e algo para beliscar',
    place: {
      ...district,
      ...movedBy(district, Math.sin(index) / 2, Math.cos(index) / 2),
      address: `${isPublic ? 'Luderia Dado Viciado, ' : ''}Rua dos Dados, ${20 + index}`,
    },
  } as const;
};

const ONLINE = {
  format: 'online',
  linkNote: 'Sala de voz: https://voz.example.com/vai-rolar',
  bring: 'Fone com microfone',
} as const;

/** Opens the adventure with this index, starting in the week after `from`. */
export const openAdventure = (
  gm: Actor,
  index: number,
  from: Date,
  changes: Partial<Pick<Form, 'priceCents' | 'seats' | 'minPlayers'>> = {},
) => {
  const adventure = pick(adventures, index);
  const [day, time] = pick(TIMES, index);
  const isHorror = /ordem|cthulhu|vampire/.test(adventure.systemId);
  const body: Form = {
    ...adventure,
    ...(index % 5 === 1 || index % 5 === 4 ? ONLINE : placeOf(index)),
    styles: adventure.styles as Style[],
    seats: 4 + (index % 3),
    priceCents: pick([0, 2500, 0, 3500, 0, 2000, 4990, 0], index),
    minPlayers: index % 6 === 3 ? 3 : null,
    beginnersWelcome: index % 3 !== 2,
    contentNotes: isHorror ? 'Terror psicológico e violência' : '',
    safetyTools: isHorror ? ['x_card', 'lines_and_veils'] : ['session_zero'],
    schedule: {
      firstDate: lightFormat(nextDay(from, day), 'yyyy-MM-dd'),
      time,
      durationMin: pick([240, 180, 210], index),
      repeat:
        index < 3
          ? 'weekly'
          : pick(
              [
                'weekly',
                'fortnightly',
                'weekly',
                'none',
                'weekly',
                'monthly',
                'none',
                'weekly',
                'fortnightly',
              ] as const,
              index,
            ),
      count: 10,
    },
    ...changes,
  };
  return gm.call(createTable, {body});
};

export const seatPlayer = async (
  gm: Actor,
  table: TableDetail,
  player: Actor,
) => {
  const {id} = await player.call(requestSeat, {body: {tableId: table.id}});
  await gm.call(acceptRequest, {params: {id}});
};

export const paySession = async (
  stage: Stage,
  player: Actor,
  table: TableDetail,
  index: number,
) => {
  if (table.priceCents > 0) {
    const sessionId = pick(table.sessions, index).id;
    const {providerRef} = await player.call(startPayment, {
      body: {sessionId, method: 'pix'},
    });
    await stage.provider.bank.pay(providerRef);
    await stage.sendWebhook(providerRef);
  }
};
