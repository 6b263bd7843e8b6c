import type {Context} from '../../context';

export const resetFeedLink = ({db}: Context, userId: string) =>
  db
    .insertInto('calendarResets')
    .values({userId, count: 1})
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet(eb => ({count: eb('calendarResets.count', '+', 1)})),
    )
    .execute();
