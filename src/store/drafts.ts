import {keepNewest, readSaved, removeSaved, save} from '~/store/vault';

const PREFIX = 'draft:';
const MAX_DRAFTS = 20;

export const readDraft = <Values>(name: string) =>
  readSaved<Values>('secret', PREFIX + name);

export const saveDraft = (name: string, values: unknown) => {
  save('secret', PREFIX + name, values);
  keepNewest('secret', PREFIX, MAX_DRAFTS);
};

export const removeDraft = (name: string) =>
  removeSaved('secret', PREFIX + name);

/** Leaves out untouched fields, which would later undo what was changed elsewhere. */
export const saveChanges = (
  name: string,
  initial: Record<string, unknown>,
  values: Record<string, unknown>,
) => {
  const changes = Object.entries(values).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(initial[field]),
  );
  if (changes.length > 0) {
    saveDraft(name, Object.fromEntries(changes));
  } else {
    removeDraft(name);
  }
};
