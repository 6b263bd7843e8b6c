import DownloadSimple from '@phosphor-icons/core/assets/regular/download-simple.svg';
import {useTranslation} from 'react-i18next';
import {shareOwnData} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import LinkRow from '~/component/Rows/LinkRow';

const ExportRow = () => {
  const {t} = useTranslation('settings');
  const share = useAction(shareOwnData);
  return (
    <LinkRow
      icon={DownloadSimple}
      label={t('privacy.export')}
      detail={t(share.busy ? 'privacy.exporting' : 'privacy.exportDetail')}
      onPress={share.run}
    />
  );
};

export default ExportRow;
