import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLargeText} from '~/component/large-text';

type Props = {children: ReactNode};

/** Equal columns, which stack when the text is large. */
const Columns = ({children}: Props) => {
  const stacked = useLargeText();
  return (
    <View className={`gap-3 ${stacked ? 'flex-col' : 'flex-row'}`}>
      {Children.map(children, child =>
        child ? (
          <View className={stacked ? 'flex-none' : 'flex-1'}>{child}</View>
        ) : null,
      )}
    </View>
  );
};

export default Columns;
