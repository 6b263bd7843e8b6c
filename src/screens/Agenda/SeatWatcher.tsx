import {useStore} from '@nanostores/react';
import {useEffect} from 'react';
import {useAgenda, useEndedSeats} from '~/api/tables/agenda-api';
import {$socket, useSocketEvent} from '~/api/socket';
import {forgetTable} from '~/store/query-cache';
import {savedAtom} from '~/store/saved-atom';

/** The ended seats whose secrets this phone has already dropped. */
const $forgottenSeatIds = savedAtom<string[]>('forgotten-seats', []);

/**
 * Mounted for as long as a user with a profile is signed in. It keeps the agenda saved
 * for offline reading, and catches up on seats that ended while the socket was closed.
 */
const SeatWatcher = () => {
  const socket = useStore($socket);
  const {refresh: saveAgenda} = useAgenda({live: false});
  const {data: ended, refresh} = useEndedSeats();

  useSocketEvent('notice.new', saveAgenda);

  useEffect(() => {
    socket?.on('connect', refresh).on('connect', saveAgenda);
    return () => {
      socket?.off('connect', refresh).off('connect', saveAgenda);
    };
  }, [socket, refresh, saveAgenda]);

  useEffect(() => {
    const seats = ended?.items ?? [];
    const missed = seats.filter(
      ({id}) => !$forgottenSeatIds.get().includes(id),
    );
    if (missed.length > 0) {
      forgetTable(...missed.map(seat => seat.tableId));
      $forgottenSeatIds.set(seats.map(({id}) => id));
    }
  }, [ended]);

  return null;
};

export default SeatWatcher;
