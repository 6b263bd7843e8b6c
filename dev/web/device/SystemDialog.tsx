import {useEffect, useRef, type ReactNode} from 'react';
import {systemText} from '../system-text';

type Props = {title: string; onClose: () => void; children: ReactNode};

const SystemDialog = ({title, onClose, children}: Props) => {
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      className="system-dialog"
      aria-label={title}
      onClose={onClose}>
      <h2>{title}</h2>
      {children}
      <button type="button" onClick={() => dialog.current?.close()}>
        {systemText().close}
      </button>
    </dialog>
  );
};

export default SystemDialog;
