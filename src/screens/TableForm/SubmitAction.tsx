import {useContext} from 'react';
import FloatingAction from '~/component/Button/FloatingAction';
import {PageErrors} from '~/component/Layout/use-error-scroll';

type Props = {
  form: {busy: boolean; submit: () => Promise<void>};
  label: string;
  disabled?: boolean;
};

/** Also goes back to an error that is left from the last try. */
const SubmitAction = ({form, ...button}: Props) => {
  const errors = useContext(PageErrors);
  return (
    <FloatingAction
      {...button}
      busy={form.busy}
      onPress={() => {
        errors?.showFirst();
        form.submit();
      }}
    />
  );
};

export default SubmitAction;
