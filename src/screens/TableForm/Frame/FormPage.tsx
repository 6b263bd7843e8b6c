import {useEffect, useRef, useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import FloatingAction from '~/component/Button/FloatingAction';
import {usePageScroll} from '~/component/Layout/use-page-scroll';
import {FaultyFields} from '~/screens/TableForm/Frame/faulty-fields';

// The price's hint runs to three lines, and is read while typing.
const ROOM_FOR_HINT = 80;
const ROOM_ABOVE_ERROR = 8;

type Props = {
  form: {busy: boolean; submit: () => Promise<void>};
  submitLabel: string;
  disabled?: boolean;
  children: ReactNode;
};

const topOf = (field: View, column: View) =>
  new Promise<number>(resolve =>
    field.measureLayout(column, (_, top) => resolve(top)),
  );

/** A long form with its button. After a save that fails, it scrolls to the first error. */
const FormPage = ({form, submitLabel, disabled, children}: Props) => {
  const {actionRoom, scrollProps} = usePageScroll(true);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const fields = useRef<View>(null);
  const [faulty] = useState(() => new Set<View>());
  const [tries, setTries] = useState(0);

  useEffect(() => {
    const column = fields.current;
    if (column && faulty.size > 0) {
      Promise.all([...faulty].map(field => topOf(field, column))).then(tops =>
        scroller.current?.scrollTo({y: Math.min(...tops) - ROOM_ABOVE_ERROR}),
      );
    }
  }, [tries, faulty]);

  const submit = async () => {
    Keyboard.dismiss();
    await form.submit();
    setTries(count => count + 1);
  };

  return (
    <View className="flex-1 bg-page">
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={actionRoom + ROOM_FOR_HINT}
        {...scrollProps}>
        <View
          ref={fields}
          collapsable={false}
          className="w-full max-w-2xl gap-5 self-center px-4 pt-2">
          <FaultyFields value={faulty}>{children}</FaultyFields>
        </View>
      </KeyboardAwareScrollView>
      <FloatingAction
        label={submitLabel}
        busy={form.busy}
        disabled={disabled}
        onPress={submit}
      />
    </View>
  );
};

export default FormPage;
