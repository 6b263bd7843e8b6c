import CaretRight from '@phosphor-icons/core/assets/regular/caret-right.svg';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Row, {type RowProps} from '~/component/Rows/Row';

type Props = RowProps & {onPress: () => unknown; disabled?: boolean};

const LinkRow = ({onPress, disabled, children, ...row}: Props) => (
  <Touchable
    onPress={onPress}
    disabled={disabled}
    className={disabled ? 'opacity-40' : 'opacity-100'}>
    <Row {...row}>
      {children}
      <Icon as={CaretRight} size={16} tone="muted" />
    </Row>
  </Touchable>
);

export default LinkRow;
