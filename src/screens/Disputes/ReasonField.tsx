import {MAX_REASON_LENGTH} from '@vairolar/core/api/money/disputes';
import type {ComponentProps} from 'react';
import TextField from '~/component/Inputs/TextField';

type Props = ComponentProps<typeof TextField>;

const ReasonField = (props: Props) => (
  <TextField multiline limit={MAX_REASON_LENGTH} {...props} />
);

export default ReasonField;
