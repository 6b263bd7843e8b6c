import {atom} from 'nanostores';

/** True while a finger is on the top card. No component reads it, so a drag draws none. */
export const $cardHeld = atom(false);

export const untilCardIsReleased = async () => {
  if ($cardHeld.get()) {
    await new Promise<void>(resolve => {
      const stop = $cardHeld.listen(() => {
        stop();
        resolve();
      });
    });
  }
};
