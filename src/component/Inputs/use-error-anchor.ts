import {useContext, useEffect, useRef} from 'react';
import type {View} from 'react-native';
import {PageErrors} from '~/component/Layout/use-error-scroll';

/** Props for a field's view, so that its page scrolls to an error that appears. */
export const useErrorAnchor = (hasError: boolean) => {
  const errors = useContext(PageErrors);
  const ref = useRef<View>(null);
  const hasFocus = useRef(false);

  useEffect(() => {
    const field = ref.current;
    if (hasError && field && errors) {
      errors.fields.add(field);
      // The field being typed in is in sight, and keeps its keyboard.
      if (!hasFocus.current) {
        errors.showFirst();
      }
      return () => {
        errors.fields.delete(field);
      };
    }
  }, [hasError, errors]);

  return {
    ref,
    collapsable: false,
    onFocus: () => (hasFocus.current = true),
    onBlur: () => (hasFocus.current = false),
  };
};
