import Plus from '@phosphor-icons/core/assets/regular/plus.svg';
import {
  addSystem,
  searchSystems,
  type GameSystem,
} from '@vairolar/core/api/finding/catalog';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {call} from '~/api/call';
import {useAction} from '~/api/use-action';
import {useQuery} from '~/api/use-query';
import Button from '~/component/Button/Button';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import QueryView from '~/component/States/QueryView';
import SearchField from '~/screens/Pickers/SearchField';
import {useDebounced} from '~/utils/use-debounced';

type Props = {onPick: (system: GameSystem) => void; canAdd?: boolean};

const SystemSearch = ({onPick, canAdd = true}: Props) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const q = useDebounced(name);
  const systems = useQuery(searchSystems, {query: {q}}, {keepPrevious: true});
  const add = useAction(async () =>
    onPick(await call(addSystem, {body: {name}}, {quiet: true})),
  );
  const isNew =
    v.is(addSystem.body, {name}) &&
    !systems.data?.items.some(
      system => system.name.toLowerCase() === name.toLowerCase(),
    );
  const hint = canAdd ? t('systemPicker.hint') : undefined;

  return (
    <>
      <SearchField
        label={t('systemPicker.search')}
        hint={systems.data?.items.length === 0 ? t('systemPicker.none') : hint}
        value={typed}
        onChange={setTyped}
      />
      <QueryView query={systems} skeleton={<LinesSkeleton />}>
        {({items}) =>
          items.length > 0 && (
            <RowGroup>
              {items.map(system => (
                <LinkRow
                  key={system.id}
                  leading={<SystemEmblem systemId={system.id} size={32} />}
                  label={system.name}
                  onPress={() => onPick(system)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {canAdd && isNew && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('systemPicker.add', {name})}
          busy={add.busy}
          onPress={add.run}
        />
      )}
    </>
  );
};

export default SystemSearch;
