import ArrowSquareOut from '@phosphor-icons/core/assets/regular/arrow-square-out.svg';
import Copy from '@phosphor-icons/core/assets/regular/copy.svg';
import MapPin from '@phosphor-icons/core/assets/regular/map-pin.svg';
import Monitor from '@phosphor-icons/core/assets/regular/monitor.svg';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {useAction} from '~/api/use-action';
import IconButton from '~/component/Button/IconButton';
import Icon from '~/component/Icons/Icon';
import {useLargeText} from '~/component/large-text';
import LinkedText from '~/component/LinkedText';
import Text from '~/component/Text';
import {whereaboutsOf, type Located} from '~/screens/Table/table-labels';
import {copyText} from '~/utils/copy-text';
import {splitAtLinks} from '~/utils/links';

type Props = {table: Located; folded?: boolean};

const WhereaboutsRow = ({table, folded}: Props) => {
  const {t} = useTranslation('table');
  const largeText = useLargeText();
  const openLink = useAction((url: string) => Linking.openURL(url));
  const {format} = table;
  const text = whereaboutsOf(table);
  const link = splitAtLinks(text).find(({isLink}) => isLink);

  return (
    <View className="flex-row items-center gap-3 py-3 pl-4 pr-2">
      {!largeText && (
        <Icon
          as={format === 'online' ? Monitor : MapPin}
          size={22}
          tone="muted"
        />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="caption" tone="muted">
          {t(`whereabouts.${format}.title`)}
        </Text>
        <LinkedText
          variant="small"
          selectable={!folded}
          numberOfLines={folded && !largeText ? 3 : undefined}
          onLinkPress={openLink.run}>
          {text}
        </LinkedText>
      </View>
      <View className={largeText ? 'flex-col' : 'flex-row'}>
        {link && (
          <IconButton
            icon={ArrowSquareOut}
            label={t('whereabouts.online.open')}
            onPress={() => openLink.run(link.text)}
          />
        )}
        <IconButton
          icon={Copy}
          label={t(`whereabouts.${format}.copy`)}
          onPress={() => copyText(text, t(`whereabouts.${format}.copied`))}
        />
      </View>
    </View>
  );
};

export default WhereaboutsRow;
