import Backpack from '@phosphor-icons/core/assets/regular/backpack.svg';
import ShieldCheck from '@phosphor-icons/core/assets/regular/shield-check.svg';
import Warning from '@phosphor-icons/core/assets/regular/warning.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CardLine from '~/screens/Discover/Card/CardLine';

type Props = {table: TableCard; lines: number};

const CardLabels = ({
  table: {safetyTools, contentNotes, bring},
  lines,
}: Props) => {
  const {t} = useTranslation('discover');
  const labels = [
    {
      icon: ShieldCheck,
      text: safetyTools.map(tool => t(`safetyTools.${tool}`)).join(', '),
    },
    {
      icon: Warning,
      text: contentNotes && t('card.contentNotes', {contentNotes}),
    },
    {icon: Backpack, text: bring && t('card.bring', {bring})},
  ].filter(({text}) => text);

  return (
    labels.length > 0 && (
      <>
        <View className="h-px bg-line" />
        <View className="gap-1">
          {labels.map(label => (
            <CardLine key={label.text} minor lines={lines} {...label} />
          ))}
        </View>
      </>
    )
  );
};

export default CardLabels;
