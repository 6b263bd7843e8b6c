import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '~/api/accounts/use-account';
import ScreenHeader from '~/component/Layout/ScreenHeader';
import ScreenBoundary from '~/component/States/ScreenBoundary';
import SeatWatcher from '~/screens/Agenda/SeatWatcher';
import SwipeSender from '~/screens/Discover/SwipeSender';
import {FIRST_SCREENS, INNER_SCREENS} from '~/screens/lazy-screens';
import NoticeWatcher from '~/screens/Notices/NoticeWatcher';
import type {Routes} from '~/types/routes';
import {ignoreLateNavigation} from '~/utils/late-navigation';

const Stack = createNativeStackNavigator<Routes>();

const FIRST_SCREEN_OF = {
  email: 'SignIn',
  code: 'EnterCode',
  onboarding: 'Onboarding',
  ready: 'Home',
} as const;

const header = (props: NativeStackHeaderProps) => <ScreenHeader {...props} />;

const screenLayout = ({children}: {children: ReactNode}) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

/** Only the screens of the account's stage exist, so signing out leaves none behind. */
const Navigator = () => {
  const {t} = useTranslation();
  const first = FIRST_SCREEN_OF[useAccount()];
  const inner = Object.keys(INNER_SCREENS) as (keyof typeof INNER_SCREENS)[];

  return (
    <>
      <Stack.Navigator
        screenOptions={{header}}
        screenLayout={screenLayout}
        UNSTABLE_router={ignoreLateNavigation}>
        <Stack.Screen
          name={first}
          component={FIRST_SCREENS[first] as ComponentType}
          options={{headerShown: false, title: t('appName')}}
        />
        {first === 'Home' &&
          inner.map(name => (
            <Stack.Screen
              key={name}
              name={name}
              component={INNER_SCREENS[name] as ComponentType}
              options={{title: t(`screens.${name}`)}}
            />
          ))}
      </Stack.Navigator>
      {first === 'Home' && (
        <>
          <NoticeWatcher />
          <SeatWatcher />
          <SwipeSender />
        </>
      )}
    </>
  );
};

export default Navigator;
