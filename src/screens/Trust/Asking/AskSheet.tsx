import {
  askQuestion,
  MAX_QUESTION_LENGTH,
} from '@vairolar/core/api/trust/questions';
import {useTranslation} from 'react-i18next';
import {useAsking} from '~/api/trust/questions-api';
import {useForm} from '~/api/use-form';
import TextField from '~/component/Inputs/TextField';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {toast} from '~/utils/toast';

type Props = {tableId: string; open: boolean; onClose: () => void};

const AskSheet = ({tableId, open, onClose}: Props) => {
  const {t} = useTranslation('trust');
  const ask = useAsking(tableId);
  const form = useForm(
    askQuestion.body,
    {body: ''},
    {
      open,
      failure: t('ask.notSent'),
      draft: `question:${tableId}`,
      onSubmit: async ({body}): Promise<void> => {
        await ask(body);
        onClose();
        form.reset();
        toast(t('ask.sent'), {detail: t('ask.next')});
      },
    },
  );

  return (
    <ConfirmSheet
      open={open}
      onClose={onClose}
      title={t('ask.action')}
      confirmLabel={t('ask.send')}
      busy={form.busy}
      onConfirm={form.submit}>
      <TextField
        {...form.field('body')}
        multiline
        limit={MAX_QUESTION_LENGTH}
        label={t('ask.label')}
        placeholder={t('ask.example')}
        hint={t('ask.hint')}
      />
    </ConfirmSheet>
  );
};

export default AskSheet;
