import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import Text from '~/component/Text';

type Props = {table: TableDetail};

const AboutSection = ({table: {description}}: Props) => {
  const {t} = useTranslation('table');
  return description ? (
    <Section title={t('about')}>
      <Card>
        <Text selectable>{description}</Text>
      </Card>
    </Section>
  ) : null;
};

export default AboutSection;
