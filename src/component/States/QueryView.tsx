import type {ReactNode} from 'react';
import RowsSkeleton from '~/component/Skeletons/RowsSkeleton';
import LoadFailure from '~/component/States/LoadFailure';
import StaleBanner from '~/component/States/StaleBanner';
import type {Query} from '~/types/query';

type Props<T> = {
  query: Query<T>;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
};

/** Draws a query's skeleton, its failure, or its content with a word on how old it is. */
const QueryView = <T,>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: Props<T>) => {
  if (query.data === undefined) {
    return query.error ? <LoadFailure query={query} /> : skeleton;
  }
  return (
    <>
      {(query.offline || query.error) && <StaleBanner query={query} />}
      {children(query.data)}
    </>
  );
};

export default QueryView;
