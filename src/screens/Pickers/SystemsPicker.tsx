import MagnifyingGlass from '@phosphor-icons/core/assets/regular/magnifying-glass.svg';
import {
  searchSystems,
  type GameSystem,
} from '@vairolar/core/api/finding/catalog';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useQuery} from '~/api/use-query';
import Chip from '~/component/Chip';
import Field, {type FieldProps} from '~/component/Inputs/Field';
import Sheet from '~/component/Sheets/Sheet';
import {systemLook} from '~/data/system-looks';
import SystemSearch from '~/screens/Pickers/SystemSearch';

const SUGGESTIONS = 6;

type Props = FieldProps & {
  value: GameSystem[];
  onChange: (systems: GameSystem[]) => void;
};

const isIn = (systems: GameSystem[], {id}: GameSystem) =>
  systems.some(system => system.id === id);

/** The best-known systems are one tap away, and the rest behind a search. */
const SystemsPicker = ({value, onChange, ...field}: Props) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const known = useQuery(
    searchSystems,
    {query: {}},
    {cache: 'plain', live: false},
  );
  const suggested = known.data?.items.slice(0, SUGGESTIONS) ?? [];
  const others = value.filter(system => !isIn(suggested, system));

  const without = ({id}: GameSystem) => value.filter(other => other.id !== id);
  const add = (system: GameSystem) => {
    onChange([...without(system), system]);
    setOpen(false);
  };

  return (
    <Field {...field}>
      <View className="flex-row flex-wrap gap-2">
        {[...suggested, ...others].map(system => (
          <Chip
            key={system.id}
            label={system.name}
            icon={systemLook(system.id).emblem}
            selected={isIn(value, system)}
            onPress={() =>
              isIn(value, system) ? onChange(without(system)) : add(system)
            }
          />
        ))}
        <Chip
          label={t('systemPicker.more')}
          icon={MagnifyingGlass}
          onPress={() => setOpen(true)}
        />
      </View>
      <Sheet
        tall
        open={open}
        onClose={() => setOpen(false)}
        title={t('systemPicker.title')}>
        <SystemSearch onPick={add} />
      </Sheet>
    </Field>
  );
};

export default SystemsPicker;
