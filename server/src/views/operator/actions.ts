import type {Context} from '../../context';
import {PAGE_SIZE, pageOf} from '../page';

type About = [column: 'userId' | 'sessionId', id: string];

/** The log, newest first: all of it, or what was done about one thing. */
export const readActions = async (
  {db}: Context,
  {about, after}: {about?: About; after?: number},
) => {
  const all = db
    .selectFrom('operatorActions as a')
    .leftJoin('users as u', 'u.id', 'a.userId')
    .leftJoin('gameTables as t', 't.id', 'a.tableId')
    .selectAll('a')
    .select(['u.displayName', 't.title'])
    .where('a.number', '<', after ?? Number.MAX_SAFE_INTEGER)
    .orderBy('a.number', 'desc')
    .limit(PAGE_SIZE + 1);
  const wanted = about ? all.where(`a.${about[0]}`, '=', about[1]) : all;
  return pageOf(await wanted.execute(), row => row.number);
};
