import {useOwnReview} from '~/api/trust/reviews-api';
import RowGroup from '~/component/Rows/RowGroup';
import RateRow from '~/screens/Trust/Reviews/RateRow';

type Props = {tableId: string};

/** Drawn only for someone who may rate this table's GM and has not. */
const RateInvitation = ({tableId}: Props) => {
  const {data} = useOwnReview(tableId);
  return (
    data?.review === null && (
      <RowGroup>
        <RateRow tableId={tableId} gm={data.gm} />
      </RowGroup>
    )
  );
};

export default RateInvitation;
