import type {ComponentProps} from 'react';
import TextField from '~/component/Inputs/TextField';
import ErrorAnchor from '~/screens/TableForm/Frame/ErrorAnchor';

const AnchoredText = (props: ComponentProps<typeof TextField>) => (
  <ErrorAnchor error={props.error}>
    <TextField {...props} />
  </ErrorAnchor>
);

export default AnchoredText;
