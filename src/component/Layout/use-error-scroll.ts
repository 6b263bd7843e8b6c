import {createContext, useRef, useState} from 'react';
import {Keyboard, type View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

const ROOM_ABOVE = 8;

type Errors = {fields: Set<View>; showFirst: () => void};

/** The fields of the page around that show an error now. */
export const PageErrors = createContext<Errors | null>(null);

const topOf = (field: View, column: View) =>
  new Promise<number>(resolve =>
    field.measureLayout(column, (_, top) => resolve(top)),
  );

export const useErrorScroll = () => {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const column = useRef<View>(null);
  const [errors] = useState((): Errors => {
    const fields = new Set<View>();
    const showFirst = async () => {
      const parent = column.current;
      if (parent && fields.size > 0) {
        // An open keyboard would pull the page back to its own field.
        Keyboard.dismiss();
        const tops = await Promise.all(
          [...fields].map(field => topOf(field, parent)),
        );
        scroller.current?.scrollTo({y: Math.min(...tops) - ROOM_ABOVE});
      }
    };
    return {fields, showFirst};
  });
  return {scroller, column, errors};
};
