import {useTranslation} from 'react-i18next';
import type {KnownTable} from '~/api/tables/tables-api';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import Banner from '~/component/States/Banner';
import SeatBanner from '~/screens/Table/Seat/SeatBanner';
import AboutSection from '~/screens/Table/Sections/AboutSection';
import FactsSection from '~/screens/Table/Sections/FactsSection';
import GmSection from '~/screens/Table/Sections/GmSection';
import GroupSection from '~/screens/Table/Sections/GroupSection';
import HeaderSection from '~/screens/Table/Sections/HeaderSection';
import LabelsSection from '~/screens/Table/Sections/LabelsSection';
import LeaveSection from '~/screens/Table/Sections/LeaveSection';
import MatchSection from '~/screens/Table/Sections/MatchSection';
import SessionsSection from '~/screens/Table/Sections/SessionsSection';
import QuestionsSection from '~/screens/Trust/Asking/QuestionsSection';
import RateInvitation from '~/screens/Trust/Reviews/RateInvitation';
import SafetyRows from '~/screens/Trust/Safety/SafetyRows';

type Props = {table: KnownTable; loading: boolean};

/** Each section is drawn as soon as the phone knows enough for it. */
const TableSections = ({table, loading}: Props) => {
  const {t} = useTranslation('table');
  const card = 'gm' in table ? table : undefined;
  const detail = 'actions' in table ? table : undefined;
  return (
    <>
      <HeaderSection table={table} />
      {detail && <SeatBanner table={detail} />}
      <GroupSection table={table} />
      <FactsSection table={table} />
      {detail && <AboutSection table={detail} />}
      {detail && <SessionsSection table={detail} />}
      {!detail &&
        (loading ? (
          <LinesSkeleton />
        ) : (
          <Banner tone="muted" text={t('onlyTheCard')} />
        ))}
      {card && !detail?.actions.includes('manage') && (
        <MatchSection table={card} />
      )}
      {card && <LabelsSection table={card} />}
      {card && <GmSection gm={card.gm} utcOffsetMin={card.utcOffsetMin} />}
      {detail?.sessions.some(
        ({mine, status}) => mine && status === 'confirmed',
      ) && <RateInvitation tableId={table.id} />}
      {detail && <QuestionsSection tableId={table.id} />}
      {detail && <LeaveSection table={detail} />}
      {card && (
        <SafetyRows person={card.gm} subject="table" subjectId={card.id} />
      )}
    </>
  );
};

export default TableSections;
