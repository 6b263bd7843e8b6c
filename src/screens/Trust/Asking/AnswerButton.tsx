import * as questions from '@vairolar/core/api/trust/questions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {answerQuestion} from '~/api/trust/questions-api';
import {useForm} from '~/api/use-form';
import Button from '~/component/Button/Button';
import TextField from '~/component/Inputs/TextField';
import RowGroup from '~/component/Rows/RowGroup';
import SwitchRow from '~/component/Rows/SwitchRow';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import {toast} from '~/utils/toast';

type Props = {question: questions.Question};

const AnswerButton = ({question: {id, body, answer, published}}: Props) => {
  const {t} = useTranslation('trust');
  const [open, setOpen] = useState(false);
  const label = t(answer ? 'answer.edit' : 'answer.action');
  const form = useForm(
    questions.answerQuestion.body,
    {answer: answer ?? '', published},
    {
      draft: `answer:${id}`,
      onSubmit: async clean => {
        await answerQuestion(id, clean);
        setOpen(false);
        toast(t(clean.published ? 'answer.published' : 'answer.sent'));
      },
    },
  );

  return (
    <>
      <Button
        variant={answer ? 'tonal' : 'filled'}
        label={label}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        message={body}
        confirmLabel={t(
          form.values.published ? 'answer.publish' : 'answer.send',
        )}
        busy={form.busy}
        onConfirm={form.submit}>
        <TextField
          {...form.field('answer')}
          multiline
          limit={questions.MAX_ANSWER_LENGTH}
          label={t('answer.label')}
        />
        <RowGroup>
          <SwitchRow
            {...form.field('published')}
            label={t('answer.show')}
            detail={t('answer.showHint')}
          />
        </RowGroup>
      </ConfirmSheet>
    </>
  );
};

export default AnswerButton;
