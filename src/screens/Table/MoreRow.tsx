import CaretDown from '@phosphor-icons/core/assets/regular/caret-down.svg';
import CaretUp from '@phosphor-icons/core/assets/regular/caret-up.svg';
import {useTranslation} from 'react-i18next';
import Touchable from '~/component/Button/Touchable';
import Icon from '~/component/Icons/Icon';
import Text from '~/component/Text';

type Props = {
  label: string;
  expanded: boolean;
  onChange: (expanded: boolean) => void;
};

/** The last row of a group, which unfolds the rest of it. */
const MoreRow = ({label, expanded, onChange}: Props) => {
  const {t} = useTranslation('table');
  return (
    <Touchable
      aria-expanded={expanded}
      onPress={() => onChange(!expanded)}
      className="min-h-11 flex-row items-center gap-1.5 px-4 py-2">
      <Text variant="label" tone="accent" className="shrink">
        {expanded ? t('showLess') : label}
      </Text>
      <Icon as={expanded ? CaretUp : CaretDown} size={16} tone="accent" />
    </Touchable>
  );
};

export default MoreRow;
