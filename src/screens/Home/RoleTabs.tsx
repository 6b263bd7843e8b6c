import {useStore} from '@nanostores/react';
import {useTranslation} from 'react-i18next';
import SegmentedControl from '~/component/Inputs/SegmentedControl';
import {$role, ROLES} from '~/store/account';

type Props = {onSwitch?: () => void};

const RoleTabs = ({onSwitch}: Props) => {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      label={t('useAs')}
      segments={ROLES.map(value => ({value, label: t(`roles.${value}`)}))}
      value={useStore($role)}
      onChange={role => {
        $role.set(role);
        onSwitch?.();
      }}
    />
  );
};

export default RoleTabs;
