import type {Context} from '../../context';

export const markRead = ({db}: Context, userId: string, upToId: string) =>
  db
    .updateTable('notices')
    .set({read: true})
    .where('userId', '=', userId)
    .where(eb => eb.not(eb.ref('read')))
    .where(
      'number',
      '<=',
      db
        .selectFrom('notices')
        .select('number')
        .where('id', '=', upToId)
        .where('userId', '=', userId),
    )
    .execute();
