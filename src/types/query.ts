export type Query<T> = {
  data: T | undefined;
  /** Nothing to show yet, and no error. */
  loading: boolean;
  /** Why the last try failed. `data` may still hold an older reply. */
  error: {code: string; message: string; status?: number} | undefined;
  offline: boolean;
  /** When `data` came, in milliseconds on the server's clock. */
  savedAt: number | undefined;
  /** Never rejects. */
  refresh: () => Promise<void>;
};

export type Paging = {loadMore: () => void; loadingMore: boolean};
