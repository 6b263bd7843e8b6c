import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLargeText} from '~/component/large-text';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import Text from '~/component/Text';
import ScoreRing from '~/screens/Discover/Card/ScoreRing';
import MatchReasons from '~/screens/Table/Sections/MatchReasons';
import {slotName} from '~/utils/week';

type Props = {table: TableCard};

const MatchSection = ({
  table: {score, slots, sharedSlots, styles, sharedStyles},
}: Props) => {
  const {t} = useTranslation('table');
  const largeText = useLargeText();
  return (
    <Section title={t('match.title')}>
      <Card>
        <View
          className={`items-center gap-3 ${largeText ? 'flex-col' : 'flex-row'}`}>
          <View accessible role="img" aria-label={t('match.score', {score})}>
            <ScoreRing score={score} />
          </View>
          <Text variant="small" tone="muted" className="shrink">
            {t('match.how')}
          </Text>
        </View>
        <MatchReasons
          kind="slots"
          all={slots}
          shared={sharedSlots}
          nameOf={slot => slotName(slot)}
        />
        <MatchReasons
          kind="styles"
          all={styles}
          shared={sharedStyles}
          nameOf={style => t(`styles.${style}`)}
        />
      </Card>
    </Section>
  );
};

export default MatchSection;
