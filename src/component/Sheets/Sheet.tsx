import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useId, useLayoutEffect} from 'react';
import {removeSheet, updateSheet, type SheetProps} from '~/store/sheets';
import {useBackPress} from '~/utils/use-back-press';

/**
 * `SheetHost` draws it above every screen. BottomSheetModal's own portal is not used,
 * as it hands props on late, which makes a text field's caret jump.
 */
const Sheet = (props: SheetProps) => {
  const {open, onClose} = props;
  const id = useId();
  const screen = useContext(NavigationContext);

  useLayoutEffect(() => updateSheet(id, props), [id, props]);
  useLayoutEffect(() => () => removeSheet(id), [id]);
  useBackPress(onClose, open);
  useEffect(
    () => (open ? screen?.addListener('blur', () => onClose()) : undefined),
    [open, screen, onClose],
  );

  return null;
};

export default Sheet;
