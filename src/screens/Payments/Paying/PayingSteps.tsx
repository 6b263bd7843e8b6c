import Page from '~/component/Layout/Page';
import QueryView from '~/component/States/QueryView';
import Approved from '~/screens/Payments/Paying/Approved';
import CardCharge from '~/screens/Payments/Paying/CardCharge';
import MethodChoice from '~/screens/Payments/Paying/MethodChoice';
import Obstacle from '~/screens/Payments/Paying/Obstacle';
import PixCharge from '~/screens/Payments/Paying/PixCharge';
import {usePaying} from '~/screens/Payments/Paying/use-paying';
import type {Routes} from '~/types/routes';

type Props = Routes['Checkout'];

const PayingSteps = (props: Props) => {
  const paying = usePaying(props);
  const {checkout, payment, isApproved, openCharge, switching, switchMethod} =
    paying;

  if (isApproved) {
    return <Approved />;
  }
  if (!checkout.data?.bill) {
    return (
      <Page>
        <QueryView query={checkout}>
          {({obstacle}) =>
            obstacle && (
              <Obstacle
                {...obstacle}
                tableId={props.tableId}
                payment={payment}
              />
            )
          }
        </QueryView>
      </Page>
    );
  }

  const {table, bill} = checkout.data;
  const charge = switching ? undefined : openCharge;
  if (charge?.pixCode) {
    return (
      <PixCharge
        table={table}
        bill={bill}
        charge={charge}
        code={charge.pixCode}
        offline={checkout.offline}
        onSwitch={switchMethod}
      />
    );
  }
  if (charge?.cardUrl) {
    return (
      <CardCharge
        bill={bill}
        charge={charge}
        url={charge.cardUrl}
        onSwitch={switchMethod}
      />
    );
  }
  return <MethodChoice table={table} bill={bill} paying={paying} />;
};

export default PayingSteps;
