import Crown from '@phosphor-icons/core/assets/regular/crown-simple.svg';
import type {PublicProfile} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import Chip from '~/component/Chip';
import {LEVEL_ICONS} from '~/data/play-icons';

type Props = {person: Partial<PublicProfile>};

const PersonBadges = ({person: {isFounder, level}}: Props) => {
  const {t} = useTranslation();
  return (
    <>
      {isFounder && <Chip tone="accent" icon={Crown} label={t('founder')} />}
      {level && (
        <Chip
          tone="accent"
          icon={LEVEL_ICONS[level]}
          label={t(`levels.${level}`)}
        />
      )}
    </>
  );
};

export default PersonBadges;
