import Flag from '@phosphor-icons/core/assets/regular/flag.svg';
import Prohibit from '@phosphor-icons/core/assets/regular/prohibit.svg';
import {useStore} from '@nanostores/react';
import {useNavigation} from '@react-navigation/native';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionRow from '~/component/Rows/ActionRow';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import BlockSheet from '~/screens/Trust/Safety/BlockSheet';
import {$me} from '~/store/account';
import type {Routes} from '~/types/routes';
import {personName} from '~/utils/labels';

export type SafetyProps = {
  /** Who answers for the subject. */
  person: Person & {blocked?: boolean};
  subject: Routes['FileReport']['subject'];
  subjectId: string;
  onBlocked?: () => void;
};

/** Report and block, for a page or a sheet. Nothing is drawn for the viewer's own things. */
const SafetyRows = ({person, subject, subjectId, onBlocked}: SafetyProps) => {
  const {t} = useTranslation('trust');
  const {navigate} = useNavigation();
  const me = useStore($me);
  const [asking, setAsking] = useState(false);
  if (person.id === me?.id) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <LinkRow
          icon={Flag}
          label={t(`report.${subject}`)}
          onPress={() => navigate('FileReport', {subject, subjectId})}
        />
        {person.displayName !== null && !person.blocked && (
          <ActionRow
            danger
            icon={Prohibit}
            label={t('block.action', {name: personName(person)})}
            onPress={() => setAsking(true)}
          />
        )}
      </RowGroup>
      <BlockSheet
        person={person}
        open={asking}
        onClose={() => setAsking(false)}
        onBlocked={onBlocked}
      />
    </>
  );
};

export default SafetyRows;
