import Star from '@phosphor-icons/core/assets/regular/star.svg';
import {useNavigation} from '@react-navigation/native';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import LinkRow from '~/component/Rows/LinkRow';
import {useNow} from '~/store/clock';
import {formatRelative} from '~/utils/dates';
import {personName} from '~/utils/labels';

type Props = {tableId: string; gm: Person; playedAt?: string};

const RateRow = ({tableId, gm, playedAt}: Props) => {
  const {t} = useTranslation('trust');
  const {navigate} = useNavigation();
  const now = useNow();
  return (
    <LinkRow
      icon={Star}
      label={t('rate.action', {name: personName(gm)})}
      detail={
        playedAt
          ? t('rate.played', {when: formatRelative(playedAt, now)})
          : t('rate.why')
      }
      onPress={() => navigate('RateGm', {tableId})}
    />
  );
};

export default RateRow;
