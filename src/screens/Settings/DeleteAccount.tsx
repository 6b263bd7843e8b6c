import {useDeletionPreview} from '~/api/accounts/accounts-api';
import Page from '~/component/Layout/Page';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import QueryView from '~/component/States/QueryView';
import Consequences from '~/screens/Settings/Deletion/Consequences';
import DeleteAction from '~/screens/Settings/Deletion/DeleteAction';
import Obstacles from '~/screens/Settings/Deletion/Obstacles';

const DeleteAccount = () => {
  const query = useDeletionPreview();
  return (
    <Page
      onRefresh={query.refresh}
      action={query.data && <DeleteAction preview={query.data} />}>
      <QueryView query={query} skeleton={<LinesSkeleton count={8} />}>
        {preview =>
          preview.obstacles.length > 0 ? (
            <Obstacles obstacles={preview.obstacles} />
          ) : (
            <Consequences preview={preview} />
          )
        }
      </QueryView>
    </Page>
  );
};

export default DeleteAccount;
