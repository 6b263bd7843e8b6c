import Touchable from '~/component/Button/Touchable';
import Row, {type RowProps} from '~/component/Rows/Row';

type Props = RowProps & {onPress: () => unknown};

/** A row that acts in place. One that opens a screen is a `LinkRow`. */
const ActionRow = ({onPress, ...row}: Props) => (
  <Touchable onPress={onPress}>
    <Row {...row} />
  </Touchable>
);

export default ActionRow;
