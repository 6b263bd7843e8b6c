import type {Row} from '../../db/connection';
import type {ReportSubject} from '../../db/schema';
import type {Work} from '../../db/transaction';
import {tableRoom} from '../../notices/rooms';
import {tell} from '../../notices/tell';
import {withTable} from '../tables/change-table';

type Report = Row<'reports'>;

// Stored as if typed, so they are in the service's first language.
const PLAIN_NAME = 'Aventureiro';
const PLAIN_TITLE = 'Mesa sem título';

const clearProfile = async (work: Work, {accusedId}: Report) => {
  await work.db
    .updateTable('users')
    .set({
      displayName: `${PLAIN_NAME} ${accusedId.slice(0, 4)}`,
      avatarId: null,
    })
    .where('id', '=', accusedId)
    .where('deletedAt', 'is', null)
    .execute();
  await work.db.deleteFrom('avatars').where('userId', '=', accusedId).execute();
  await tell(work, [accusedId], 'profile_cleared');
};

const clearTable = (work: Work, {subjectId: tableId, accusedId}: Report) =>
  withTable(work, tableId, async () => {
    await work.db
      .updateTable('gameTables')
      .set({
        title: PLAIN_TITLE,
        description: '',
        contentNotes: '',
        bring: '',
        district: null,
      })
      .where('id', '=', tableId)
      .execute();
    await tell(work, [accusedId], 'table_cleared', {tableId});
  });

const removePost =
  (kind: 'messages' | 'reviews' | 'questions') =>
  async (work: Work, {subjectId, accusedId}: Report) => {
    const post = await work.db
      .updateTable(kind)
      .set({removedAt: work.now})
      .where('id', '=', subjectId)
      .returning(['tableId', 'number'])
      .executeTakeFirst();
    if (!post) {
      return;
    }
    await tell(work, [accusedId], 'post_removed', {tableId: post.tableId});
    if (kind === 'messages') {
      work.afterCommit(({io}) =>
        io.to(tableRoom(post.tableId)).emit('message.hidden', post),
      );
    }
  };

const REMOVERS: Partial<
  Record<ReportSubject, (work: Work, report: Report) => Promise<void>>
> = {
  user: clearProfile,
  table: clearTable,
  message: removePost('messages'),
  review: removePost('reviews'),
  question: removePost('questions'),
};

/** Takes what was reported out of everyone's sight, and tells whoever answers for it. */
export const removeContent = (work: Work, report: Report) =>
  REMOVERS[report.subject]?.(work, report);
