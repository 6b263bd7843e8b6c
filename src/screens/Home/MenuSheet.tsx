import {useStore} from '@nanostores/react';
import GearSix from '@phosphor-icons/core/assets/regular/gear-six.svg';
import IdentificationCard from '@phosphor-icons/core/assets/regular/identification-card.svg';
import Receipt from '@phosphor-icons/core/assets/regular/receipt.svg';
import UserCircle from '@phosphor-icons/core/assets/regular/user-circle.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import {useLargeText, useWrappingEmail} from '~/component/large-text';
import Card from '~/component/Layout/Card';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import Sheet from '~/component/Sheets/Sheet';
import Text from '~/component/Text';
import RoleTabs from '~/screens/Home/RoleTabs';
import {$me} from '~/store/account';

const LINKS = [
  {screen: 'EditProfile', icon: UserCircle},
  {screen: 'ProfileCard', icon: IdentificationCard},
  {screen: 'PaymentHistory', icon: Receipt},
  {screen: 'Settings', icon: GearSix},
] as const;

type Props = {open: boolean; onClose: () => void};

const MenuSheet = ({open, onClose}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const me = useStore($me);
  const email = useWrappingEmail(me?.email);

  return (
    <Sheet open={open} onClose={onClose} title={t('menu')}>
      <Card>
        {me && (
          <View className="flex-row items-center gap-3">
            {!largeText && <Avatar person={me} size={52} />}
            <View className="flex-1">
              <Text variant="heading">{me.displayName}</Text>
              <Text
                variant="small"
                tone="muted"
                numberOfLines={largeText ? undefined : 1}>
                {email}
              </Text>
              {me.isFounder && (
                <Text variant="caption" tone="accent">
                  {t('founder')}
                </Text>
              )}
            </View>
          </View>
        )}
        <RoleTabs onSwitch={onClose} />
      </Card>
      <RowGroup>
        {LINKS.map(({screen, icon}) => (
          <LinkRow
            key={screen}
            icon={icon}
            label={t(`screens.${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default MenuSheet;
