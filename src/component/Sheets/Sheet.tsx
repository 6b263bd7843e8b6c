import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useId, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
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

  // It would open behind a keyboard that is already up.
  useLayoutEffect(() => {
    if (open) {
      Keyboard.dismiss();
    }
  }, [open]);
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
