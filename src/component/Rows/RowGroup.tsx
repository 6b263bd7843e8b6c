import {Children, Fragment, isValidElement} from 'react';
import {View, type ViewProps} from 'react-native';

/** A card of rows with a divider between each two. */
const RowGroup = ({children, ...rest}: ViewProps) => (
  <View className="overflow-hidden rounded-xl bg-card" {...rest}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={isValidElement(row) ? row.key : index}>
        {index > 0 && <View className="ml-4 h-px bg-line" />}
        {row}
      </Fragment>
    ))}
  </View>
);

export default RowGroup;
