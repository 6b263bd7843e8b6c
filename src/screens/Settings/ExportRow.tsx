import DownloadSimple from '@phosphor-icons/core/assets/regular/download-simple.svg';
import {useTranslation} from 'react-i18next';
import {shareOwnData} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import ActionRow from '~/component/Rows/ActionRow';

const ExportRow = () => {
  const {t} = useTranslation('settings');
  const share = useAction(shareOwnData);
  return (
    <ActionRow
      icon={DownloadSimple}
      label={t('privacy.export')}
      detail={t(share.busy ? 'privacy.exporting' : 'privacy.exportDetail')}
      onPress={share.run}
    />
  );
};

export default ExportRow;
