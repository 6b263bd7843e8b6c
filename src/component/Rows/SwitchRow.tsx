import Check from '@phosphor-icons/core/assets/bold/check-bold.svg';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Row, {type RowProps} from '~/component/Rows/Row';
import {haptic} from '~/utils/haptics';

type Props = Pick<RowProps, 'label' | 'detail' | 'icon'> & {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
};

/** The whole row is the switch, so it is one large target with one name. */
const SwitchRow = ({value, onChange, disabled, ...row}: Props) => (
  <Touchable
    role="switch"
    aria-checked={value}
    disabled={disabled}
    className={disabled ? 'opacity-40' : 'opacity-100'}
    onPress={() => {
      haptic('select');
      onChange(!value);
    }}>
    <Row {...row}>
      <View
        className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-accent' : 'items-start bg-edge'}`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
          {value && <Icon as={Check} size={14} tone="accent" />}
        </View>
      </View>
    </Row>
  </Touchable>
);

export default SwitchRow;
