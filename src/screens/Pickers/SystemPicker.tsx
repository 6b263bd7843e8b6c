import BookOpen from '@phosphor-icons/core/assets/regular/book-open.svg';
import type {GameSystem} from '@vairolar/core/api/finding/catalog';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from '~/component/Inputs/Field';
import PickerField from '~/component/Inputs/PickerField';
import Sheet from '~/component/Sheets/Sheet';
import {systemLook} from '~/data/system-looks';
import SystemSearch from '~/screens/Pickers/SystemSearch';

type Props = FieldProps & {
  value: GameSystem | null;
  onChange: (system: GameSystem) => void;
  placeholder?: string;
  /** False in a filter, where a new system could match nothing. */
  canAdd?: boolean;
};

const SystemPicker = ({
  value,
  onChange,
  placeholder,
  canAdd,
  ...field
}: Props) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const pick = (system: GameSystem) => {
    onChange(system);
    setOpen(false);
  };

  return (
    <>
      <PickerField
        {...field}
        icon={value ? systemLook(value.id).emblem : BookOpen}
        text={value?.name}
        placeholder={placeholder ?? t('systemPicker.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        open={open}
        onClose={() => setOpen(false)}
        title={t('systemPicker.title')}>
        <SystemSearch onPick={pick} canAdd={canAdd} />
      </Sheet>
    </>
  );
};

export default SystemPicker;
