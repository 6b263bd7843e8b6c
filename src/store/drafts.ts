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
