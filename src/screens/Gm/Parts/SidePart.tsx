import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import type {Query} from '~/types/query';

type Props<T> = {
  query: Query<T>;
  failure: string;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
};

/** A part of a page with a call of its own. If that fails it says so in a line, and the rest stays. */
const SidePart = <T,>({query, failure, skeleton, children}: Props<T>) => {
  const {t} = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <Banner
      announce
      tone="warn"
      text={failure}
      action={{label: t('buttons.retry'), onPress: query.refresh}}
    />
  ) : (
    skeleton
  );
};

export default SidePart;
