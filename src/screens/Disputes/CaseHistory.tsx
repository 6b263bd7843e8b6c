import Scales from '@phosphor-icons/core/assets/regular/scales.svg';
import type {Dispute} from '@vairolar/core/api/money/disputes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Avatar from '~/component/Avatar';
import Icon from '~/component/Icons/Icon';
import CaseEntry from '~/screens/Disputes/CaseEntry';
import {formatInstant} from '~/utils/dates';
import {personName} from '~/utils/labels';

type Props = {dispute: Dispute};

/** The decision comes first, since it is what a reader came for; then each side. */
const CaseHistory = ({dispute}: Props) => {
  const {t} = useTranslation('disputes');
  const {decidedAt, answeredAt} = dispute;
  const at = (instant: string) =>
    formatInstant(instant, dispute.session.utcOffsetMin);
  const by = (side: Dispute['viewerIs']) => ({
    portrait: <Avatar person={dispute[side]} />,
    author:
      side === dispute.viewerIs ? t('case.you') : personName(dispute[side]),
  });
  const silence = t(decidedAt ? 'case.neverAnswered' : 'case.notAnswered');

  return (
    <>
      {decidedAt ? (
        <CaseEntry
          portrait={
            <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
              <Icon as={Scales} tone="on-accent" />
            </View>
          }
          author={t('case.decision')}
          detail={at(decidedAt)}
          text={dispute.decision}
        />
      ) : null}
      <CaseEntry
        {...by('payer')}
        detail={at(dispute.createdAt)}
        title={t(`kinds.${dispute.kind}`)}
        text={dispute.reason}
      />
      {!dispute.actions.includes('answer') && (
        <CaseEntry
          {...by('gm')}
          detail={answeredAt ? at(answeredAt) : silence}
          text={dispute.answer}
        />
      )}
    </>
  );
};

export default CaseHistory;
