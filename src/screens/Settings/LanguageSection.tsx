import {useStore} from '@nanostores/react';
import {useTranslation} from 'react-i18next';
import {savePreferences} from '~/api/accounts/accounts-api';
import {useAction} from '~/api/use-action';
import SegmentedControl from '~/component/Inputs/SegmentedControl';
import Section from '~/component/Layout/Section';
import Banner from '~/component/States/Banner';
import {$me} from '~/store/account';
import {$language, $languageChoice, chooseLanguage} from '~/store/language';

const LanguageSection = () => {
  const {t} = useTranslation('settings');
  const choice = useStore($languageChoice);
  const language = useStore($language);
  const me = useStore($me);
  const tellServer = useAction(() =>
    savePreferences({language: $language.get()}),
  );

  return (
    <Section title={t('language.title')} detail={t('language.detail')}>
      <SegmentedControl
        label={t('language.title')}
        segments={[
          {value: 'phone', label: t('language.phone')},
          {value: 'pt', label: 'Português'},
          {value: 'en', label: 'English'},
        ]}
        value={choice ?? 'phone'}
        onChange={chosen => {
          chooseLanguage(chosen === 'phone' ? null : chosen);
          tellServer.run();
        }}
      />
      {me && me.language !== language && !tellServer.busy && (
        <Banner
          announce
          tone="warn"
          text={t('language.mailDiffers')}
          action={{label: t('language.tellServer'), onPress: tellServer.run}}
        />
      )}
    </Section>
  );
};

export default LanguageSection;
