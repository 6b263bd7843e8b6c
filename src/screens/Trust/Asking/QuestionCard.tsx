import Eye from '@phosphor-icons/core/assets/regular/eye.svg';
import Hourglass from '@phosphor-icons/core/assets/regular/hourglass.svg';
import LockSimple from '@phosphor-icons/core/assets/regular/lock-simple.svg';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import type {Question} from '@vairolar/core/api/trust/questions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '~/component/Layout/Card';
import Fact from '~/component/Rows/Fact';
import Text from '~/component/Text';
import AnswerButton from '~/screens/Trust/Asking/AnswerButton';
import PersonLink from '~/screens/Trust/Person/PersonLink';
import SafetyMenu from '~/screens/Trust/Safety/SafetyMenu';
import {useNow} from '~/store/clock';
import {formatRelative} from '~/utils/dates';
import {personName} from '~/utils/labels';

const STATE_ICONS = {waiting: Hourglass, private: LockSimple, published: Eye};

type Props = {question: Question; gm: Person};

/** Only the GM is told who asked, and only they can answer. */
const QuestionCard = ({question, gm}: Props) => {
  const {t} = useTranslation('trust');
  const now = useNow();
  const {id, asker, body, answer, published, mine, createdAt} = question;
  const answered = published ? 'published' : 'private';
  const state = answer ? answered : 'waiting';
  return (
    <Card>
      <View className="flex-row items-start">
        {asker ? (
          <PersonLink person={asker}>
            <Text variant="caption" tone="muted">
              {formatRelative(createdAt, now)}
            </Text>
          </PersonLink>
        ) : (
          <Text variant="strong" className="flex-1 self-center">
            {body}
          </Text>
        )}
        {asker || answer ? (
          <SafetyMenu person={asker ?? gm} subject="question" subjectId={id} />
        ) : null}
      </View>
      {asker && <Text>{body}</Text>}
      {answer ? (
        <View className="gap-0.5 rounded-xl rounded-tl-sm bg-page p-3">
          <Text variant="caption" tone="accent">
            {personName(gm)}
          </Text>
          <Text>{answer}</Text>
        </View>
      ) : null}
      {mine || (asker && answer) ? (
        <Fact icon={STATE_ICONS[state]} text={t(`questions.states.${state}`)} />
      ) : null}
      {asker && <AnswerButton question={question} />}
    </Card>
  );
};

export default QuestionCard;
