import {useContext, useLayoutEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {FaultyFields} from '~/screens/TableForm/Frame/faulty-fields';

type Props = {error: string | undefined; children: ReactNode};

/** Lets `FormPage` scroll to this field while it has an error. */
const ErrorAnchor = ({error, children}: Props) => {
  const faulty = useContext(FaultyFields);
  const anchor = useRef<View>(null);

  useLayoutEffect(() => {
    const view = anchor.current;
    if (error && view) {
      faulty?.add(view);
      return () => {
        faulty?.delete(view);
      };
    }
  }, [error, faulty]);

  return (
    <View ref={anchor} collapsable={false}>
      {children}
    </View>
  );
};

export default ErrorAnchor;
