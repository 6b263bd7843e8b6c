import {reason} from '../../rules/refusal';

export const ALREADY_DECIDED = reason(
  409,
  'already_decided',
  'Isto já estava resolvido, talvez por um clique seu. Este envio não mudou nada.',
  'This was already settled, perhaps by an earlier click of yours. This one changed nothing.',
);

export const CASE_CHANGED = reason(
  409,
  'case_changed',
  'O caso mudou depois que você abriu a página. Releia antes de decidir.',
  'The case changed after you opened the page. Read it again before you decide.',
);
