import {reason} from '../../rules/refusal';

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
