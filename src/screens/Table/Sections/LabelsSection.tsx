import Backpack from '@phosphor-icons/core/assets/regular/backpack.svg';
import House from '@phosphor-icons/core/assets/regular/house.svg';
import LockKey from '@phosphor-icons/core/assets/regular/lock-key.svg';
import ShieldCheck from '@phosphor-icons/core/assets/regular/shield-check.svg';
import Storefront from '@phosphor-icons/core/assets/regular/storefront.svg';
import Warning from '@phosphor-icons/core/assets/regular/warning.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import Row, {type RowProps} from '~/component/Rows/Row';
import RowGroup from '~/component/Rows/RowGroup';
import {LEVEL_ICONS} from '~/data/play-icons';

type Props = {table: TableCard};

const LabelsSection = ({
  table: {
    priceCents,
    venue,
    beginnersWelcome,
    contentNotes,
    safetyTools,
    bring,
  },
}: Props) => {
  const {t} = useTranslation('table');
  const labels: (RowProps | false)[] = [
    priceCents > 0 && {
      icon: LockKey,
      label: t('labels.held'),
      detail: t('labels.heldHow'),
    },
    beginnersWelcome && {
      icon: LEVEL_ICONS.beginner,
      label: t('beginnersWelcome'),
    },
    venue !== null && {
      icon: venue === 'home' ? House : Storefront,
      label: t(`venues.${venue}`),
      detail: t(`labels.venues.${venue}`),
    },
    contentNotes !== '' && {
      icon: Warning,
      label: t('labels.contentNotes'),
      detail: contentNotes,
    },
    ...safetyTools.map(tool => ({
      icon: ShieldCheck,
      label: t(`safetyTools.${tool}`),
      detail: t(`safetyToolHints.${tool}`),
    })),
    bring !== '' && {icon: Backpack, label: t('labels.bring'), detail: bring},
  ];
  return (
    labels.some(Boolean) && (
      <Section title={t('labels.title')}>
        <RowGroup>
          {labels.map(row => row && <Row key={row.label} {...row} />)}
        </RowGroup>
      </Section>
    )
  );
};

export default LabelsSection;
