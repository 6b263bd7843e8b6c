import {useStore} from '@nanostores/react';
import Bell from '@phosphor-icons/core/assets/regular/bell.svg';
import List from '@phosphor-icons/core/assets/regular/list.svg';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import SegmentedControl from '~/component/Inputs/SegmentedControl';
import HeaderBar from '~/component/Layout/HeaderBar';
import ScreenBoundary from '~/component/States/ScreenBoundary';
import MenuSheet from '~/screens/Home/MenuSheet';
import {
  SEGMENT_ICONS,
  SEGMENT_SCREENS,
  SEGMENTS_OF,
} from '~/screens/Home/segments';
import {$role, $unreadNotices} from '~/store/account';
import {$linkedTableId} from '~/store/links';
import type {ScreenProps} from '~/types/routes';

const Home = ({navigation, route}: ScreenProps<'Home'>) => {
  const {t} = useTranslation();
  const segments = SEGMENTS_OF[useStore($role)];
  const unread = useStore($unreadNotices);
  const linkedTableId = useStore($linkedTableId);
  const asked = route.params?.segment;
  const [chosen, setChosen] = useState(asked);
  const [menuOpen, setMenuOpen] = useState(false);

  useEffect(() => {
    if (asked) {
      $role.set(SEGMENTS_OF.gm.includes(asked) ? 'gm' : 'player');
      setChosen(asked);
      navigation.setParams({segment: undefined});
    }
  }, [asked, navigation]);

  useEffect(() => {
    if (linkedTableId) {
      $linkedTableId.set(null);
      navigation.push('TableDetail', {tableId: linkedTableId});
    }
  }, [linkedTableId, navigation]);

  const segment = chosen && segments.includes(chosen) ? chosen : segments[0];
  const SegmentScreen = SEGMENT_SCREENS[segment];

  return (
    <View className="flex-1 bg-page">
      <HeaderBar>
        <IconButton
          icon={List}
          label={t('menu')}
          onPress={() => setMenuOpen(true)}
        />
        <View className="flex-1">
          <SegmentedControl
            fixed
            label={t('sections')}
            segments={segments.map(value => ({
              value,
              label: t(`screens.${value}`),
              icon: SEGMENT_ICONS[value],
            }))}
            value={segment}
            onChange={setChosen}
          />
        </View>
        <IconButton
          icon={Bell}
          label={t('inbox', {count: unread})}
          badge={unread}
          onPress={() => navigation.navigate('Inbox')}
        />
      </HeaderBar>
      <ScreenBoundary key={segment}>
        <SegmentScreen />
      </ScreenBoundary>
      <MenuSheet open={menuOpen} onClose={() => setMenuOpen(false)} />
    </View>
  );
};

export default Home;
