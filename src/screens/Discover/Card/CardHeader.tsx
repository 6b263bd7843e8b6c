import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import Chip from '~/component/Chip';
import {useLargeText} from '~/component/large-text';
import SystemBanner from '~/component/Tables/SystemBanner';
import Text from '~/component/Text';
import {LEVEL_ICONS} from '~/data/play-icons';
import CornerTag from '~/screens/Discover/Card/CornerTag';
import {formatPrice, personName, tableSeats} from '~/utils/labels';

const LONG_TITLE = 36;

type Props = {table: TableCard; roomy: boolean};

const CardHeader = ({table, roomy}: Props) => {
  const {t} = useTranslation('discover');
  const largeText = useLargeText();
  const lines = largeText ? undefined : 1;
  const {title, minPlayers, priceCents} = table;
  return (
    <View className="grow">
      <SystemBanner systemId={table.systemId} className="grow">
        <Text
          variant="caption"
          tone="white"
          numberOfLines={lines}
          className="uppercase tracking-wider">
          {table.system.name}
        </Text>
        <Text
          tone="white"
          variant={roomy || title.length <= LONG_TITLE ? 'title' : 'heading'}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          {!largeText && <Avatar person={table.gm} size={28} />}
          <Text
            variant="small"
            tone="white"
            numberOfLines={lines}
            className={largeText ? 'w-full' : 'min-w-24 flex-1'}>
            {t('card.gm', {name: personName(table.gm)})}
          </Text>
          {table.beginnersWelcome && (
            <View>
              <Chip
                tone="good"
                icon={LEVEL_ICONS.beginner}
                label={t('beginnersWelcome')}
              />
            </View>
          )}
        </View>
      </SystemBanner>
      {!largeText && (
        <View className="absolute inset-x-3 top-3 flex-row items-start justify-between gap-2">
          <CornerTag
            text={tableSeats(table)}
            note={
              minPlayers ? t('card.minPlayers', {count: minPlayers}) : undefined
            }
          />
          <CornerTag
            text={formatPrice(priceCents)}
            note={priceCents ? t('card.perSession') : undefined}
          />
        </View>
      )}
    </View>
  );
};

export default CardHeader;
