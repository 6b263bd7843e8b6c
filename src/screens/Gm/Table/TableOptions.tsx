import Archive from '@phosphor-icons/core/assets/regular/archive.svg';
import Copy from '@phosphor-icons/core/assets/regular/copy.svg';
import Eye from '@phosphor-icons/core/assets/regular/eye.svg';
import Question from '@phosphor-icons/core/assets/regular/question.svg';
import ShareNetwork from '@phosphor-icons/core/assets/regular/share-network.svg';
import {useNavigation} from '@react-navigation/native';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {closeTable, useClosingRefund} from '~/api/tables/gm-api';
import {shareTable} from '~/api/tables/tables-api';
import {useAction} from '~/api/use-action';
import Section from '~/component/Layout/Section';
import ActionRow from '~/component/Rows/ActionRow';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import RefundNote from '~/screens/Gm/Parts/RefundNote';
import {useConfirmation} from '~/api/use-confirmation';

type Props = {table: TableCard};

const TableOptions = ({table}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const tableId = table.id;
  const isOpen = table.status !== 'closed';
  const share = useAction(() => shareTable(table));
  const closing = useConfirmation(() => closeTable(tableId), t('table.closed'));
  const refund = useClosingRefund(tableId, closing.sheet.open);

  return (
    <Section title={t('table.options')}>
      <RowGroup>
        {isOpen && (
          <ActionRow
            icon={ShareNetwork}
            label={t('table.share')}
            onPress={share.run}
          />
        )}
        <LinkRow
          icon={Eye}
          label={t('table.viewAsPlayer')}
          onPress={() => navigation.navigate('TableDetail', {tableId})}
        />
        {isOpen && (
          <LinkRow
            icon={Question}
            label={t('table.questions')}
            onPress={() => navigation.navigate('Questions', {tableId})}
          />
        )}
        <LinkRow
          icon={Copy}
          label={t('table.duplicate')}
          onPress={() => navigation.navigate('TableForm', {copyOfId: tableId})}
        />
        {isOpen && (
          <ActionRow
            danger
            icon={Archive}
            label={t('table.close')}
            onPress={closing.ask}
          />
        )}
      </RowGroup>
      <ConfirmSheet
        {...closing.sheet}
        danger
        query={refund}
        title={t('table.closeTitle')}
        message={t('table.closeText')}
        confirmLabel={t('table.close')}>
        <RefundNote refund={refund.data} table={table} />
      </ConfirmSheet>
    </Section>
  );
};

export default TableOptions;
