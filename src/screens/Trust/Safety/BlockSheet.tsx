import ChatSlash from '@phosphor-icons/core/assets/regular/chat-slash.svg';
import EyeSlash from '@phosphor-icons/core/assets/regular/eye-slash.svg';
import Receipt from '@phosphor-icons/core/assets/regular/receipt.svg';
import BellSlash from '@phosphor-icons/core/assets/regular/bell-slash.svg';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBlocking} from '~/api/trust/people-api';
import {useAction} from '~/api/use-action';
import Fact from '~/component/Rows/Fact';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import SharedTableNote from '~/screens/Trust/Safety/SharedTableNote';
import {personName} from '~/utils/labels';
import {toast} from '~/utils/toast';

type Props = {
  person: Person;
  open: boolean;
  onClose: () => void;
  onBlocked?: () => void;
};

const BlockSheet = ({person, open, onClose, onBlocked}: Props) => {
  const {t} = useTranslation('trust');
  const {shared, block} = useBlocking(person.id, open);
  const name = personName(person);
  const tables = shared.data?.items ?? [];

  const confirm = useAction(async () => {
    if ((await block()) === 'terms_changed') {
      return toast(t('block.changed'), {tone: 'warn'});
    }
    onClose();
    onBlocked?.();
    toast(t('block.done', {name}));
  });

  return (
    <ConfirmSheet
      danger
      open={open}
      onClose={onClose}
      title={t('block.title', {name})}
      query={shared}
      confirmLabel={t('block.confirm')}
      busy={confirm.busy}
      onConfirm={confirm.run}>
      {tables.map(table => (
        <SharedTableNote key={table.id} table={table} name={name} />
      ))}
      <View className="gap-2">
        <Fact icon={EyeSlash} text={t('block.tables')} />
        <Fact icon={ChatSlash} text={t('block.messages')} />
        <Fact icon={BellSlash} text={t('block.secret')} />
        {tables.some(({outcome}) => outcome !== 'stay') && (
          <Fact icon={Receipt} text={t('block.payments')} />
        )}
      </View>
    </ConfirmSheet>
  );
};

export default BlockSheet;
