import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import type {Db, Row} from '../../db/connection';
import {editableContent} from '../../db/trust/editable-content';
import {notFound} from '../../db/find';
import {readActions} from '../operator/actions';
import {readAccount} from '../operator/users';

const MESSAGES_AROUND = 5;
const MAX_REPORTS_SHOWN = 100;

const readConversation = (db: Db, messageId: string) =>
  db
    .selectFrom('messages as reported')
    .innerJoin('messages as m', 'm.tableId', 'reported.tableId')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .selectAll('m')
    .select('u.displayName')
    .where('reported.id', '=', messageId)
    .where(eb =>
      eb.between(
        'm.number',
        eb('reported.number', '-', MESSAGES_AROUND),
        eb('reported.number', '+', MESSAGES_AROUND),
      ),
    )
    .orderBy('m.number')
    .execute();

const readPosts = (db: Db, {subject, subjectId}: Row<'reports'>) => {
  if (subject === 'review' || subject === 'question') {
    return db
      .selectFrom(db.selectFrom(`${subject}s`).selectAll().as('post'))
      .innerJoin('users as u', 'u.id', 'post.userId')
      .selectAll('post')
      .select('u.displayName')
      .where('post.id', '=', subjectId)
      .execute();
  }
  return subject === 'message' ? readConversation(db, subjectId) : [];
};

/** An open report comes with the others on the same thing, which share its decision. */
const readAlike = (db: Db, report: Row<'reports'>) => {
  const {subject, subjectId, accusedId, status} = report;
  return db
    .selectFrom('reports as r')
    .innerJoin('users as u', 'u.id', 'r.reporterId')
    .selectAll('r')
    .select(({fn}) => [
      'u.displayName',
      fn.countAll<number>().over().as('total'),
    ])
    .where(eb =>
      status === 'open'
        ? eb.and({subject, subjectId, accusedId, status})
        : eb('r.id', '=', report.id),
    )
    .orderBy('r.number')
    .limit(MAX_REPORTS_SHOWN)
    .execute();
};

/** Each wording that was reported and has since been edited away, and the picture reported last. */
const readExhibits = async (
  db: Db,
  report: Row<'reports'>,
  alike: {id: string}[],
) => {
  const present = await editableContent(db, report);
  const exhibits = db
    .selectFrom('exhibits')
    .where('reportId', '=', anyOf(alike.map(({id}) => id)));
  const wordings = await exhibits
    .select(({fn}) => ['body', fn.min('createdAt').as('createdAt')])
    .where('body', '<>', present.body ?? '')
    .groupBy('body')
    .orderBy('createdAt')
    .limit(MAX_REPORTS_SHOWN)
    .execute();
  const picture = await exhibits
    .select('id')
    .where('jpeg', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {wordings, picture};
};

export const readReportCase = async (ctx: Context, reportId: string) => {
  const {db} = ctx;
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(notFound);
  const [accused, table, posts, reports, actions] = await Promise.all([
    readAccount(ctx, report.accusedId),
    db
      .selectFrom('gameTables')
      .selectAll()
      .where('id', '=', report.tableId)
      .executeTakeFirst(),
    readPosts(db, report),
    readAlike(db, report),
    readActions(ctx, {about: ['userId', report.accusedId]}),
  ]);
  const {wordings, picture} = await readExhibits(db, report, reports);
  const {displayName, avatarId} = accused;
  return {
    report,
    accused: {...accused, avatarId: picture?.id ?? avatarId},
    table,
    posts: [
      ...posts,
      ...wordings.map(kept => ({...kept, id: report.subjectId, displayName})),
    ],
    reports,
    actions,
  };
};
