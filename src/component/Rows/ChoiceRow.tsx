import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Row, {type RowProps} from '~/component/Rows/Row';
import {haptic} from '~/utils/haptics';

type Look = Pick<RowProps, 'label' | 'detail' | 'icon' | 'leading'>;

export type Choice<Value> = Look & {value: Value};

type Props = Look & {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
};

const ChoiceRow = ({role, checked, onPress, ...row}: Props) => (
  <Touchable
    role={role}
    aria-checked={checked}
    onPress={() => {
      haptic('select');
      onPress();
    }}>
    <Row {...row}>
      <View
        className={`h-6 w-6 items-center justify-center border ${role === 'radio' ? 'rounded-full' : 'rounded-md'} ${checked ? 'border-accent bg-accent' : 'border-edge bg-card'}`}>
        {checked && <Icon as={Check} size={14} tone="on-accent" />}
      </View>
    </Row>
  </Touchable>
);

export default ChoiceRow;
