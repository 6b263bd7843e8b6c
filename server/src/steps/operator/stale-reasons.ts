import {reason} from '../../rules/refusal';

export const ALREADY_DECIDED = reason(
  409,
  'already_decided',
  'Isto foi resolvido antes de você enviar. Sua decisão não foi aplicada.',
  'This was settled before you sent it. Your decision was not applied.',
);

export const CASE_CHANGED = reason(
  409,
  'case_changed',
  'O caso mudou depois que você abriu a página. Releia antes de decidir.',
  'The case changed after you opened the page. Read it again before you decide.',
);
