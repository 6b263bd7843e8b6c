import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import StyleChips from '~/component/Tables/StyleChips';
import Text from '~/component/Text';

type Props = {table: TableDetail};

const AboutSection = ({table: {description, styles}}: Props) => {
  const {t} = useTranslation('table');
  return (
    <Section title={t('about')}>
      <Card>
        {description ? <Text selectable>{description}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5">
          <StyleChips styles={styles} />
        </View>
      </Card>
    </Section>
  );
};

export default AboutSection;
