import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {notFound} from '../../db/find';
import {transact} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {refuseIf} from '../../rules/refusal';
import {closeAsOperator} from '../../steps/operator/close-as-operator';
import {refuseIfParty} from '../../steps/operator/impartiality';
import {logAction, type Warrant} from '../../steps/operator/log-action';
import {
  ALREADY_DECIDED,
  CASE_CHANGED,
} from '../../steps/operator/stale-reasons';
import {setSuspended} from '../../steps/operator/suspension';
import {removeContent} from '../../steps/reports/remove-content';

export const MEASURES = ['remove_content', 'close_table', 'suspend'] as const;

/**
 * Decides every open report on the same thing at once. With no measures they are dismissed.
 * `seenCount` is how many of them the operator read.
 */
export const decideReport = (
  ctx: Context,
  given: Warrant,
  reportId: string,
  measures: (typeof MEASURES)[number][],
  seenCount: number,
) =>
  transact(ctx, async work => {
    const warrant = {...given, reportId};
    const report = await work.db
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', reportId)
      .executeTakeFirstOrThrow(notFound);
    const {subject, subjectId, accusedId: userId, tableId} = report;
    const status = measures.length > 0 ? 'upheld' : 'dismissed';
    const decided = await work.db
      .updateTable('reports')
      .set({status})
      .where(eb =>
        eb.and({subject, subjectId, accusedId: userId, status: 'open'}),
      )
      .returning(['id', 'reporterId'])
      .execute();
    const reporterIds = decided.map(({reporterId}) => reporterId);
    await refuseIfParty(work, warrant, [userId, ...reporterIds]);
    refuseIf(!decided.some(({id}) => id === reportId) && ALREADY_DECIDED);
    refuseIf(decided.length !== seenCount && CASE_CHANGED);

    if (status === 'dismissed') {
      await logAction(work, warrant, 'dismiss_report', {userId, tableId});
    }
    if (measures.includes('remove_content')) {
      await removeContent(work, report);
      await logAction(work, warrant, 'remove_content', {userId, tableId});
    }
    if (measures.includes('close_table') && tableId) {
      await closeAsOperator(work, warrant, tableId);
    }
    if (measures.includes('suspend')) {
      await setSuspended(work, warrant, userId, true);
    }
    await work.db
      .updateTable('exhibits')
      .set({jpeg: null})
      .where('reportId', '=', anyOf(decided.map(({id}) => id)))
      .execute();
    await tell(work, reporterIds, `report_${status}`);
  });
