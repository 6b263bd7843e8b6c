import * as v from 'valibot';
import {problem} from '../language';
import {STYLES} from '../rules/styles';

export const LEVELS = ['beginner', 'veteran'] as const;
export const FORMATS = ['in_person', 'online'] as const;

export const level = v.picklist(
  LEVELS,
  problem('Escolha sua experiência.', 'Choose your experience.'),
);
export const format = v.picklist(FORMATS);
export const style = v.picklist(STYLES);

export const styles = v.pipe(
  v.array(style),
  v.minLength(
    1,
    problem('Escolha pelo menos um estilo.', 'Choose at least one style.'),
  ),
  v.maxLength(STYLES.length),
  v.transform(chosen => [...new Set(chosen)]),
);

const noSystem = problem('Escolha um sistema.', 'Choose a system.');
export const systemId = v.pipe(
  v.string(noSystem),
  v.regex(/^[a-z0-9-]{1,40}$/, noSystem),
);

const noCity = problem('Escolha uma cidade.', 'Choose a city.');
export const cityId = v.pipe(v.string(noCity), v.regex(/^\d{7}$/, noCity));
