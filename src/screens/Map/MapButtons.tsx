import GpsFix from '@phosphor-icons/core/assets/regular/gps-fix.svg';
import MagnifyingGlass from '@phosphor-icons/core/assets/regular/magnifying-glass.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '~/component/Button/Button';
import IconButton from '~/component/Button/IconButton';

type Props = {bottom: number; onSearchHere?: () => void; onFindMe: () => void};

const MapButtons = ({bottom, onSearchHere, onFindMe}: Props) => {
  const {t} = useTranslation('map');
  return (
    <>
      {onSearchHere && (
        <Button
          fixed
          icon={MagnifyingGlass}
          label={t('searchHere')}
          onPress={onSearchHere}
          className="absolute top-3 self-center"
        />
      )}
      <View
        className="absolute right-3 mb-3 rounded-full border border-line"
        style={{bottom}}>
        <IconButton
          variant="card"
          icon={GpsFix}
          label={t('findMe')}
          onPress={onFindMe}
        />
      </View>
    </>
  );
};

export default MapButtons;
