import type {ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {PageErrors, useErrorScroll} from '~/component/Layout/use-error-scroll';
import {usePageScroll} from '~/component/Layout/use-page-scroll';

// A hint can run to three lines, and is read while typing.
const ROOM_FOR_HINT = 80;

type Props = {
  children: ReactNode;
  /** A `FloatingAction`. The page leaves room for it. */
  action?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Spaces its children as fields, which need more air than cards. */
  form?: boolean;
};

const Page = ({children, action, onRefresh, form}: Props) => {
  const {actionRoom, scrollProps} = usePageScroll(Boolean(action), onRefresh);
  const {scroller, column, errors} = useErrorScroll();
  return (
    <PageErrors value={errors}>
      <View className="flex-1 bg-page">
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={actionRoom + ROOM_FOR_HINT}
          {...scrollProps}>
          <View
            ref={column}
            collapsable={false}
            className={`w-full max-w-2xl self-center px-4 pt-2 ${form ? 'gap-5' : 'gap-3'}`}>
            {children}
          </View>
        </KeyboardAwareScrollView>
        {action}
      </View>
    </PageErrors>
  );
};

export default Page;
