import {reason, refuseIf} from '../../rules/refusal';
import {caseVersion} from '../../rules/tables/case-version';
import type {Session} from '../../rules/tables/table-state';

export const ALREADY_DECIDED = reason(
  409,
  'already_decided',
  'Isso já estava resolvido, talvez porque você clicou duas vezes. Nada mudou agora.',
  'This was already settled, perhaps by an earlier click of yours. This one changed nothing.',
);

export const CASE_CHANGED = reason(
  409,
  'case_changed',
  'O caso mudou depois que você abriu a página. Releia antes de decidir.',
  'The case changed after you opened the page. Read it again before you decide.',
);

/** `seen` is the version of the session's case that the operator read. */
export const refuseIfCaseChanged = (session: Session, seen?: string) =>
  refuseIf(seen !== undefined && seen !== caseVersion(session) && CASE_CHANGED);
