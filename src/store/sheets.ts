import {map} from 'nanostores';
import type {ReactNode} from 'react';

export type SheetProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Keeps its full height whatever it holds, as a search should. */
  tall?: boolean;
  children: ReactNode;
};

/** The sheets on screen, lowest first. `opening` tells a reopened one from its last showing. */
export const $sheets = map<Record<string, SheetProps & {opening: number}>>({});

/** A closing sheet keeps what it last held while it slides away. */
export const updateSheet = (id: string, props: SheetProps) => {
  const shown = $sheets.get()[id];
  if (props.open) {
    const opening = (shown?.opening ?? 0) + (shown?.open ? 0 : 1);
    $sheets.setKey(id, {...props, opening});
  } else if (shown?.open) {
    $sheets.setKey(id, {...shown, open: false});
  }
};

export const removeSheet = (id: string) => $sheets.setKey(id, undefined);
