import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {useAction} from '~/api/use-action';
import Touchable from '~/component/Button/Touchable';
import Text from '~/component/Text';
import {runtime} from '~/store/runtime';

const PAGES = ['terms', 'privacy'] as const;

const LegalLinks = () => {
  const {t} = useTranslation('auth');
  const open = useAction((page: string) =>
    Linking.openURL(`${runtime().apiUrl}/${page}`),
  );
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {PAGES.map(page => (
        <Touchable
          key={page}
          role="link"
          onPress={() => open.run(page)}
          className="min-h-11 justify-center">
          <Text variant="label" tone="accent" className="underline">
            {t(page)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

export default LegalLinks;
