import PayingSteps from '~/screens/Payments/Paying/PayingSteps';
import type {ScreenProps} from '~/types/routes';

// A notice can point the open screen at another session, which must start afresh.
const Checkout = ({route: {params}}: ScreenProps<'Checkout'>) => (
  <PayingSteps key={params.sessionId ?? params.tableId} {...params} />
);

export default Checkout;
