import Plus from '@phosphor-icons/core/assets/regular/plus.svg';
import {useNavigation} from '@react-navigation/native';
import type {GmSession, ManagedTable} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import IconButton from '~/component/Button/IconButton';
import Section from '~/component/Layout/Section';
import Banner from '~/component/States/Banner';
import FirstRows from '~/screens/Gm/Parts/FirstRows';
import SessionRow from '~/screens/Gm/Table/SessionRow';

type Props = {table: ManagedTable};

const rowsOf = (sessions: GmSession[]) => (
  <FirstRows count={3}>
    {sessions.map(session => (
      <SessionRow key={session.id} session={session} />
    ))}
  </FirstRows>
);

const UnsettledSessions = ({table}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const ended = table.sessions.filter(({status}) => status !== 'scheduled');
  const toCome = table.sessions.filter(({status}) => status === 'scheduled');
  const add = {
    label: t('screens.AddSessions'),
    onPress: () => navigation.navigate('AddSessions', {tableId: table.id}),
  };

  return (
    <>
      {ended.length > 0 && (
        <Section title={t('sessions.toSettle')}>{rowsOf(ended)}</Section>
      )}
      {toCome.length > 0 && (
        <Section
          title={t('sessions.toCome')}
          action={
            table.status !== 'closed' && (
              <IconButton variant="tonal" icon={Plus} {...add} />
            )
          }>
          {rowsOf(toCome)}
        </Section>
      )}
      {toCome.length === 0 && table.status !== 'closed' && (
        <Banner
          tone="warn"
          title={t('sessions.noneTitle')}
          text={t('sessions.noneText')}
          action={add}
        />
      )}
    </>
  );
};

export default UnsettledSessions;
