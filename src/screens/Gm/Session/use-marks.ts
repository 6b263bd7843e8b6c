import type {Attendee} from '@vairolar/core/api/tables/gm';
import {useRef, useState} from 'react';
import {markAttendance, type Mark} from '~/api/tables/gm-api';
import {toastFailure} from '~/api/use-action';

/** A mark made here shows at once, and stands unless its save fails. One player's are saved in order. */
export const useMarks = (sessionId: string) => {
  const [made, setMade] = useState<{userId: string; mark: Mark}[]>([]);
  const lastSaves = useRef<Record<string, Promise<unknown>>>({}).current;

  const markOf = ({player, status}: Attendee): Mark =>
    made.find(({userId}) => userId === player.id)?.mark ??
    (status === 'present' || status === 'absent' ? status : 'expected');

  const setMark = ({player: {id: userId}}: Attendee, mark: Mark) => {
    const latest = {userId, mark};
    setMade(earlier => [latest, ...earlier]);
    lastSaves[userId] = Promise.resolve(lastSaves[userId])
      .then(() => markAttendance(sessionId, userId, mark))
      .catch(error => {
        toastFailure(error);
        // It may have been stored all the same, so the earlier ones give way to the server's too.
        setMade(all =>
          all.filter(
            (other, index) =>
              other.userId !== userId || index < all.indexOf(latest),
          ),
        );
      });
  };

  return {markOf, setMark};
};
