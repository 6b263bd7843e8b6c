import PaperPlane from '@phosphor-icons/core/assets/regular/paper-plane-tilt.svg';
import * as disputes from '@vairolar/core/api/money/disputes';
import {useTranslation} from 'react-i18next';
import {answerDispute, useDispute} from '~/api/money/disputes-api';
import {useForm} from '~/api/use-form';
import FloatingAction from '~/component/Button/FloatingAction';
import Page from '~/component/Layout/Page';
import QueryView from '~/component/States/QueryView';
import CaseHistory from '~/screens/Disputes/CaseHistory';
import CaseSummary from '~/screens/Disputes/CaseSummary';
import ReasonField from '~/screens/Disputes/ReasonField';
import type {ScreenProps} from '~/types/routes';
import {toast} from '~/utils/toast';

const DisputeCase = ({route}: ScreenProps<'DisputeCase'>) => {
  const {t} = useTranslation('disputes');
  const {paymentId} = route.params;
  const query = useDispute(paymentId);
  const form = useForm(
    disputes.answerDispute.body,
    {answer: ''},
    {
      draft: `dispute-answer:${paymentId}`,
      onSubmit: async ({answer}) => {
        await answerDispute(paymentId, answer);
        await query.refresh();
        toast(t('answer.sent'));
      },
    },
  );
  const canAnswer = query.data?.actions.includes('answer');

  return (
    <Page
      onRefresh={query.refresh}
      action={
        canAnswer && (
          <FloatingAction
            icon={PaperPlane}
            label={t('answer.send')}
            busy={form.busy}
            onPress={form.submit}
          />
        )
      }>
      <QueryView query={query}>
        {dispute => (
          <>
            <CaseSummary dispute={dispute} />
            <CaseHistory dispute={dispute} />
          </>
        )}
      </QueryView>
      {canAnswer && (
        <ReasonField
          {...form.field('answer')}
          label={t('answer.label')}
          placeholder={t('reasonExample')}
          hint={t('answer.hint')}
        />
      )}
    </Page>
  );
};

export default DisputeCase;
