import CalendarPlus from '@phosphor-icons/core/assets/regular/calendar-plus.svg';
import HandWaving from '@phosphor-icons/core/assets/regular/hand-waving.svg';
import Question from '@phosphor-icons/core/assets/regular/question.svg';
import Scales from '@phosphor-icons/core/assets/regular/scales.svg';
import SealCheck from '@phosphor-icons/core/assets/regular/seal-check.svg';
import UsersThree from '@phosphor-icons/core/assets/regular/users-three.svg';
import {useNavigation} from '@react-navigation/native';
import type {GmTask} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {useLargeText} from '~/component/large-text';
import LinkRow from '~/component/Rows/LinkRow';
import {formatInstant} from '~/utils/dates';
import {formatMoney} from '~/utils/labels';
import {TINTS} from '~/utils/palette';

const LOOKS = {
  answer_dispute: {icon: Scales, tone: 'bad'},
  short_of_quorum: {icon: UsersThree, tone: 'warn'},
  confirm_session: {icon: SealCheck, tone: 'accent'},
  answer_requests: {icon: HandWaving, tone: 'accent'},
  answer_questions: {icon: Question, tone: 'accent'},
  add_sessions: {icon: CalendarPlus, tone: 'muted'},
} as const;

type Props = {task: GmTask};

const TaskRow = ({task}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const largeText = useLargeText();
  const {icon, tone} = LOOKS[task.kind];
  const {tableId, title} = task;
  const session = 'session' in task ? task.session : null;

  const label = () => {
    switch (task.kind) {
      case 'answer_dispute':
        return t('tasks.answer_dispute', {
          amount: formatMoney(task.amountCents),
        });
      case 'short_of_quorum':
        return t('tasks.short_of_quorum', {...task.session.quorum});
      case 'confirm_session':
        return task.session.heldCents > 0
          ? t('tasks.confirmToRelease', {
              amount: formatMoney(task.session.heldCents),
            })
          : t('tasks.confirm_session');
      case 'answer_questions':
        return t('questions.unanswered', {ns: 'trust', count: task.count});
      default:
        return t(`tasks.${task.kind}`, {count: task.count});
    }
  };

  const open = () => {
    if (session) {
      navigation.navigate('ManageSession', {tableId, sessionId: session.id});
    } else if (task.kind === 'answer_dispute') {
      navigation.navigate('DisputeCase', {paymentId: task.paymentId});
    } else if (task.kind === 'answer_questions') {
      navigation.navigate('Questions', {tableId});
    } else if (task.kind === 'add_sessions' && task.count > 0) {
      navigation.navigate('AddSessions', {tableId});
    } else {
      navigation.navigate('ManageTable', {tableId});
    }
  };

  return (
    <LinkRow
      label={label()}
      detail={
        session
          ? `${formatInstant(session.startsAt, session.utcOffsetMin, 'day')} · ${title}`
          : title
      }
      leading={
        !largeText && (
          <View className={`rounded-full p-2.5 ${TINTS[tone]}`}>
            <Icon as={icon} tone={tone} />
          </View>
        )
      }
      onPress={open}
    />
  );
};

export default TaskRow;
