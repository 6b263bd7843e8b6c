import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {KnownTable} from '~/api/tables/tables-api';
import RowGroup from '~/component/Rows/RowGroup';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import Banner from '~/component/States/Banner';
import LeaveRow from '~/screens/Table/Seat/LeaveRow';
import SeatBanner from '~/screens/Table/Seat/SeatBanner';
import AboutSection from '~/screens/Table/Sections/AboutSection';
import FactsSection from '~/screens/Table/Sections/FactsSection';
import GmSection from '~/screens/Table/Sections/GmSection';
import GroupSection from '~/screens/Table/Sections/GroupSection';
import HeaderSection from '~/screens/Table/Sections/HeaderSection';
import LabelsSection from '~/screens/Table/Sections/LabelsSection';
import MatchSection from '~/screens/Table/Sections/MatchSection';
import SessionsSection from '~/screens/Table/Sections/SessionsSection';
import {whereaboutsOf} from '~/screens/Table/table-labels';
import QuestionsSection from '~/screens/Trust/Asking/QuestionsSection';
import RateInvitation from '~/screens/Trust/Reviews/RateInvitation';
import SafetyRows from '~/screens/Trust/Safety/SafetyRows';

type Props = {table: KnownTable; loading: boolean};

/** Each section is drawn as soon as the phone knows enough for it. */
const TableSections = ({table, loading}: Props) => {
  const {t} = useTranslation('table');
  const card = 'gm' in table ? table : undefined;
  const detail = 'actions' in table ? table : undefined;
  // The group comes for the dates. Everyone else is still choosing, and meets the GM first.
  const inGroup = whereaboutsOf(table) !== '';
  const sessions = detail && <SessionsSection table={detail} />;
  return (
    <>
      <HeaderSection table={table} />
      {detail && <SeatBanner table={detail} />}
      {inGroup && <GroupSection table={table} />}
      <FactsSection table={table} />
      {inGroup && sessions}
      {card && <GmSection gm={card.gm} />}
      {detail?.sessions.some(
        ({mine, status}) => mine && status === 'confirmed',
      ) && <RateInvitation tableId={table.id} />}
      {detail && <AboutSection table={detail} />}
      {!inGroup && sessions}
      {!detail &&
        (loading ? (
          <LinesSkeleton />
        ) : (
          <Banner tone="muted" text={t('onlyTheCard')} />
        ))}
      {card && !inGroup && card.slots.length > 0 && (
        <MatchSection table={card} />
      )}
      {card && <LabelsSection table={card} />}
      {detail && <QuestionsSection tableId={table.id} />}
      {card && !detail?.actions.includes('manage') && (
        <View className="gap-3 pt-5">
          {detail?.membership && detail.actions.includes('leave') && (
            <RowGroup>
              <LeaveRow table={detail} membershipId={detail.membership.id} />
            </RowGroup>
          )}
          <SafetyRows person={card.gm} subject="table" subjectId={card.id} />
        </View>
      )}
    </>
  );
};

export default TableSections;
