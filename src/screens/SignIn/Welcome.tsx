import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Logo from '~/assets/brand/logo.svg';
import Icon from '~/component/Icons/Icon';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';

// Systems sit around the die as players do around a table.
const SEATS = [
  {systemId: 'dnd5e', size: 52, x: -104, y: -44, tilt: -14},
  {systemId: 'ordem-paranormal', size: 46, x: 100, y: -58, tilt: 12},
  {systemId: 'call-of-cthulhu', size: 36, x: -132, y: 26, tilt: 10},
  {systemId: 'tormenta20', size: 40, x: 130, y: 12, tilt: -10},
  {systemId: 'pathfinder', size: 40, x: -72, y: 68, tilt: -6},
  {systemId: '3det', size: 36, x: 78, y: 66, tilt: 16},
];

const Welcome = () => {
  const {t} = useTranslation('auth');
  const largeText = useLargeText();
  return (
    <View className="items-center gap-2">
      <View
        className={`w-full items-center justify-center ${largeText ? 'h-32' : 'h-52'}`}>
        <View
          className={`rounded-full bg-accent-tint ${largeText ? 'p-0' : 'p-7'}`}>
          <View className="rounded-full bg-accent p-5">
            <Icon as={Logo} size={80} tone="on-accent" />
          </View>
        </View>
        {!largeText &&
          SEATS.map(({x, y, tilt, ...emblem}) => (
            <View
              key={emblem.systemId}
              className="absolute"
              style={{
                transform: [
                  {translateX: x},
                  {translateY: y},
                  {rotate: `${tilt}deg`},
                ],
              }}>
              <SystemEmblem {...emblem} />
            </View>
          ))}
      </View>
      <Text role="heading" variant="display">
        {t('appName')}
      </Text>
      <Text tone="muted" className="max-w-xs text-center">
        {t('tagline')}
      </Text>
    </View>
  );
};

export default Welcome;
