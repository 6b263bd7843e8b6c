import Flag from '@phosphor-icons/core/assets/regular/flag.svg';
import Snowflake from '@phosphor-icons/core/assets/regular/snowflake.svg';
import {DISPUTE_KINDS} from '@vairolar/core/api/money/disputes';
import {problemForm} from '@vairolar/core/api/trust/reports';
import {useTranslation} from 'react-i18next';
import {openDispute} from '~/api/money/disputes-api';
import {fileReport} from '~/api/trust/reports-api';
import {useForm} from '~/api/use-form';
import FloatingAction from '~/component/Button/FloatingAction';
import ChoiceList from '~/component/Inputs/ChoiceList';
import Page from '~/component/Layout/Page';
import Banner from '~/component/States/Banner';
import ReasonField from '~/screens/Disputes/ReasonField';
import type {ScreenProps} from '~/types/routes';
import {toast} from '~/utils/toast';

const ReportProblem = ({route, navigation}: ScreenProps<'ReportProblem'>) => {
  const {t} = useTranslation('disputes');
  const {sessionId, paymentId} = route.params;
  const form = useForm(
    problemForm,
    {kind: '', reason: ''},
    {
      draft: `problem:${sessionId}`,
      onSubmit: async problem => {
        if (paymentId) {
          await openDispute({...problem, paymentId});
          toast(t('problem.opened'));
          navigation.replace('DisputeCase', {paymentId});
        } else {
          await fileReport({
            ...problem,
            subject: 'session',
            subjectId: sessionId,
          });
          toast(t('problem.sent'));
          navigation.goBack();
        }
      },
    },
  );
  const purpose = paymentId ? 'dispute' : 'report';

  return (
    <Page
      form
      action={
        <FloatingAction
          icon={Flag}
          label={t(`problem.${purpose}.send`)}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Banner
        icon={paymentId ? Snowflake : undefined}
        title={t(`problem.${purpose}.title`)}
        text={t(`problem.${purpose}.text`)}
      />
      <ChoiceList
        {...form.field('kind')}
        label={t('problem.kind')}
        choices={DISPUTE_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
      />
      <ReasonField
        {...form.field('reason')}
        label={t('problem.reason')}
        placeholder={t('reasonExample')}
        hint={t(`problem.${purpose}.hint`)}
      />
    </Page>
  );
};

export default ReportProblem;
