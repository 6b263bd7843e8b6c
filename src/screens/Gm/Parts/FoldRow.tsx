import CaretDown from '@phosphor-icons/core/assets/regular/caret-down.svg';
import CaretUp from '@phosphor-icons/core/assets/regular/caret-up.svg';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Row, {type RowProps} from '~/component/Rows/Row';

type Props = Pick<RowProps, 'label' | 'detail' | 'icon'> & {
  open: boolean;
  onChange: (open: boolean) => void;
};

/** Shows or hides what comes after it. */
const FoldRow = ({open, onChange, ...row}: Props) => (
  <Touchable
    aria-expanded={open}
    onPress={() => onChange(!open)}
    className="rounded-xl bg-card">
    <Row {...row}>
      <Icon as={open ? CaretUp : CaretDown} size={16} tone="muted" />
    </Row>
  </Touchable>
);

export default FoldRow;
