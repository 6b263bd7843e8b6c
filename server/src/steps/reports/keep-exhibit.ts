import type {Row} from '../../db/connection';
import {editableContent} from '../../db/trust/editable-content';
import type {Work} from '../../db/transaction';

/** Copies what was reported, so that no edit hides it from the operator. */
export const keepExhibit = async ({db, now}: Work, report: Row<'reports'>) => {
  const {body, avatarId = null} = await editableContent(db, report);
  if (!body) {
    return;
  }
  await db
    .insertInto('exhibits')
    .values({
      reportId: report.id,
      body,
      avatarId,
      jpeg: db.selectFrom('avatars').select('jpeg').where('id', '=', avatarId),
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
};
