import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {byId} from '@vairolar/core/fields/common';
import {decideDispute} from '../../flows/disputes/decide-dispute';
import {ruleOnSession} from '../../flows/disputes/rule-on-session';
import {
  markFounder,
  markSuspended,
  closeUsersTable,
} from '../../flows/operator/manage-user';
import {redirectPayout} from '../../flows/operator/redirect-payout';
import {decideReport, MEASURES} from '../../flows/reports/decide-report';
import {NOT_FOUND, reason, Refusal, refuseIf} from '../../rules/refusal';
import {OWN_CASE} from '../../steps/operator/impartiality';
import {readSessionCase} from '../../views/operator/session-case';
import {readUserCase} from '../../views/operator/users';
import {readReportCase} from '../../views/reports/report-case';
import {typedDestination} from '../shared/typed-destination';
import {addPage} from './add-page';

const NO_MEASURE = reason(
  400,
  'no_measure',
  'Marque pelo menos uma medida, ou arquive a denúncia.',
  'Tick at least one measure, or dismiss the report.',
);

const idIn = ({params}: FastifyRequest) => {
  if (!v.is(byId, params)) {
    throw new Refusal(NOT_FOUND);
  }
  return params.id;
};

export const casePages = async (app: FastifyInstance) => {
  const {ctx} = app;

  addPage(app, {
    path: '/sessions/:id',
    template: 'cases/session',
    section: 'disputes',
    read: (_, request) => readSessionCase(ctx, idIn(request)),
    actions: {
      release_payment: (warrant, {id, seen}) =>
        decideDispute(ctx, warrant, id, 'release', seen),
      refund_payment: (warrant, {id, seen}) =>
        decideDispute(ctx, warrant, id, 'refund', seen),
      confirm_session: (warrant, {id, seen}) =>
        ruleOnSession(ctx, warrant, id, 'release', seen),
      cancel_session: (warrant, {id, seen}) =>
        ruleOnSession(ctx, warrant, id, 'refund', seen),
    },
  });

  addPage(app, {
    path: '/reports/:id',
    template: 'cases/report',
    section: 'reports',
    read: async (_, request) => {
      const found = await readReportCase(ctx, idIn(request));
      // The page names the reporter, whom the accused must never learn of.
      refuseIf(found.accused.email === request.operator && OWN_CASE);
      return found;
    },
    actions: {
      dismiss_report: (warrant, {id, seen}) =>
        decideReport(ctx, warrant, id, [], Number(seen)),
      uphold_report: (warrant, form) => {
        const measures = MEASURES.filter(measure => form[measure]);
        refuseIf(measures.length === 0 && NO_MEASURE);
        return decideReport(ctx, warrant, form.id, measures, Number(form.seen));
      },
    },
  });

  addPage(app, {
    path: '/users/:id',
    template: 'cases/user',
    section: 'users',
    read: (_, request) => readUserCase(ctx, idIn(request)),
    actions: {
      mark_founder: (warrant, {id}) => markFounder(ctx, warrant, id, true),
      unmark_founder: (warrant, {id}) => markFounder(ctx, warrant, id, false),
      suspend: (warrant, {id}) => markSuspended(ctx, warrant, id, true),
      reinstate: (warrant, {id}) => markSuspended(ctx, warrant, id, false),
      redirect_payout: (warrant, form, language) =>
        redirectPayout(ctx, warrant, form.id, typedDestination(form, language)),
      close_table: (warrant, {id}) => closeUsersTable(ctx, warrant, id),
    },
  });
};
