import {useState} from 'react';
import {useAction} from '~/api/use-action';
import {toast} from '~/utils/toast';

/** An action that asks first: `ask` opens the question, and `sheet` is its `ConfirmSheet`'s props. */
export const useConfirmation = (
  action: () => Promise<unknown>,
  outcome: string,
) => {
  const [open, setOpen] = useState(false);
  const {run, busy} = useAction(async () => {
    await action();
    setOpen(false);
    toast(outcome);
  });
  return {
    ask: () => setOpen(true),
    sheet: {open, busy, onConfirm: run, onClose: () => setOpen(false)},
  };
};
