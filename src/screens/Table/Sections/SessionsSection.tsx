import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import MoreRow from '~/screens/Table/MoreRow';
import SessionRow from '~/screens/Table/Sessions/SessionRow';
import {useNow} from '~/store/clock';

const SHOWN_AT_FIRST = 4;

type Props = {table: TableDetail};

const SessionsSection = ({
  table: {sessions: all, minPlayers, priceCents},
}: Props) => {
  const {t} = useTranslation('table');
  const now = useNow();
  const [expanded, setExpanded] = useState(false);
  const sessions = all.filter(({cancelReason}) => cancelReason !== 'closed');
  const ahead = sessions.filter(
    ({status, startsAt}) => status === 'scheduled' || new Date(startsAt) > now,
  );
  // The last one to end stays in sight while the viewer has a word to say on it.
  const last = sessions
    .filter(session => !ahead.includes(session))
    .slice(-1)
    .filter(
      ({mine, actions}) => ahead.length === 0 || (mine && actions.length > 0),
    );
  const first = [...last, ...ahead].slice(0, SHOWN_AT_FIRST);
  const refundNote = priceCents > 0 ? ` ${t('quorum.refunds')}` : '';

  return (
    sessions.length > 0 && (
      <Section
        title={t('sessions.title')}
        detail={
          minPlayers
            ? t('quorum.rule', {count: minPlayers}) + refundNote
            : undefined
        }>
        <RowGroup>
          {(expanded ? sessions : first).map(session => (
            <SessionRow key={session.id} session={session} />
          ))}
          {sessions.length > first.length && (
            <MoreRow
              label={t('sessions.all', {all: sessions.length})}
              expanded={expanded}
              onChange={setExpanded}
            />
          )}
        </RowGroup>
      </Section>
    )
  );
};

export default SessionsSection;
