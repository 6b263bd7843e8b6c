import {createHmac} from 'node:crypto';
import type {Point} from '@vairolar/core/rules/geo';
import {reason, refuseIf} from '../../rules/refusal';
import type {Rank} from './search';

const BAD_CURSOR = reason(
  400,
  'bad_cursor',
  'Não deu para continuar de onde você parou. Atualize as mesas.',
  'Could not go on from where you stopped. Refresh the tables.',
  'after',
);

const sealed = (text: string, key: string) => {
  const seal = createHmac('sha256', key).update(`deck cursor ${text}`);
  return `${text}_${seal.digest('hex').slice(0, 24)}`;
};

/**
 * Names a place in the order, not a row or an offset, so swipes and closed tables
 * shift nothing. It keeps the origin too, since the phone may move between pages.
 */
export const writeCursor = (last: Rank, {lat, lng}: Point, key: string) =>
  sealed(
    [last.id, last.score, last.km, last.createdAt.getTime(), lat, lng].join(
      '_',
    ),
    key,
  );

export const readCursor = (cursor: string, key: string) => {
  const text = cursor.slice(0, cursor.lastIndexOf('_'));
  refuseIf(cursor !== sealed(text, key) && BAD_CURSOR);
  const [id = '', score, km, time, lat, lng] = text.split('_');
  return {
    after: {
      id,
      score: Number(score),
      km: Number(km),
      createdAt: new Date(Number(time)),
    },
    origin: {lat: Number(lat), lng: Number(lng)},
  };
};
