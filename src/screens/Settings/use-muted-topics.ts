import {useStore} from '@nanostores/react';
import type {NoticeTopic} from '@vairolar/core/api/accounts/accounts';
import {atom} from 'nanostores';
import {useState} from 'react';
import {savePreferences} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import {$me} from '~/store/account';

/** A switch moves at once and is put back if saving fails. Quick presses are saved in turn. */
export const useMutedTopics = () => {
  const [$wanted] = useState(() => atom<NoticeTopic[] | null>(null));
  const saved = useStore($me)?.mutedTopics ?? [];
  const muted = useStore($wanted) ?? saved;

  const save = useAction(async () => {
    try {
      let sent = null;
      while (sent !== $wanted.get()) {
        sent = $wanted.get();
        await savePreferences({mutedTopics: sent ?? undefined});
      }
    } finally {
      $wanted.set(null);
    }
  });

  const turn = (topic: NoticeTopic, on: boolean) => {
    const others = muted.filter(other => other !== topic);
    $wanted.set(on ? others : [...others, topic]);
    save.run();
  };

  return {muted, turn};
};
