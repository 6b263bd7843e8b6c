import type {Attendee} from '@vairolar/core/api/tables/gm';
import {useRef, useState} from 'react';
import {markAttendance, type Mark} from '~/api/tables/gm-api';
import {toastFailure} from '~/api/use-action';

/** A mark shows at once, until the list has been read again. One player's are saved in the order made. */
export const useMarks = (sessionId: string, refresh: () => Promise<void>) => {
  const [unsaved, setUnsaved] = useState<{userId: string; mark: Mark}[]>([]);
  const lastSaves = useRef<Record<string, Promise<unknown>>>({}).current;

  const markOf = ({player, status}: Attendee): Mark =>
    unsaved.find(({userId}) => userId === player.id)?.mark ??
    (status === 'present' || status === 'absent' ? status : 'expected');

  const setMark = async ({player: {id: userId}}: Attendee, mark: Mark) => {
    const made = {userId, mark};
    setUnsaved(others => [made, ...others]);
    lastSaves[userId] = Promise.resolve(lastSaves[userId])
      .then(() => markAttendance(sessionId, userId, mark))
      .then(refresh, toastFailure);
    await lastSaves[userId];
    setUnsaved(all => all.filter(other => other !== made));
  };

  return {markOf, setMark};
};
