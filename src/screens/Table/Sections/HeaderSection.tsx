import {useTranslation} from 'react-i18next';
import type {KnownTable} from '~/api/tables/tables-api';
import SystemBanner from '~/component/Tables/SystemBanner';
import Text from '~/component/Text';

type Props = {table: KnownTable};

const HeaderSection = ({table}: Props) => {
  const {t} = useTranslation('table');
  return (
    <SystemBanner systemId={table.systemId} className="min-h-48 rounded-xl">
      <Text variant="caption" tone="white" className="uppercase tracking-wider">
        {table.system.name}
      </Text>
      <Text role="heading" variant="title" tone="white">
        {table.title}
      </Text>
      <Text variant="small" tone="white">
        {t(`repeats.${table.repeat}`)} · {t(`formats.${table.format}`)}
      </Text>
    </SystemBanner>
  );
};

export default HeaderSection;
