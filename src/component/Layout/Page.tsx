import type {ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {usePageScroll} from '~/component/Layout/use-page-scroll';

const ROOM_FOR_ERROR = 48;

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
  return (
    <View className="flex-1 bg-page">
      <KeyboardAwareScrollView
        bottomOffset={actionRoom + ROOM_FOR_ERROR}
        {...scrollProps}>
        <View
          className={`w-full max-w-2xl self-center px-4 pt-2 ${form ? 'gap-5' : 'gap-3'}`}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {action}
    </View>
  );
};

export default Page;
