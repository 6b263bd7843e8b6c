import {useLoader} from '~/api/use-loader';

/** What a step would cost, for the user to agree to. A null key waits. */
export const usePreview = <Preview>(
  key: string | null,
  read: () => Promise<Preview>,
  termsOf: (preview: Preview) => string | number,
) => {
  const {query, show} = useLoader(key, read, {live: false});

  /** Asks again, since a deadline may have passed while the user was reading, and shows what changed. */
  const hasChanged = async () => {
    const latest = await read();
    if (query.data && termsOf(latest) === termsOf(query.data)) {
      return false;
    }
    show(latest);
    return true;
  };
  return {query, hasChanged};
};
