import DotsThree from '@phosphor-icons/core/assets/bold/dots-three-bold.svg';
import {useStore} from '@nanostores/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import Sheet from '~/component/Sheets/Sheet';
import SafetyRows, {type SafetyProps} from '~/screens/Trust/Safety/SafetyRows';
import {$me} from '~/store/account';
import {personName} from '~/utils/labels';

type Props = Omit<SafetyProps, 'onBlocked'>;

/** Three dots for the corner of a card, which open report and block. */
const SafetyMenu = (props: Props) => {
  const {t} = useTranslation('trust');
  const me = useStore($me);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const name = personName(props.person);
  if (props.person.id === me?.id) {
    return null;
  }
  return (
    <View className="-mr-2">
      <IconButton
        icon={DotsThree}
        label={t('safetyMenu', {name})}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={name}>
        <SafetyRows {...props} onBlocked={close} />
      </Sheet>
    </View>
  );
};

export default SafetyMenu;
