import type {Row} from '../../db/connection';

/** The signed-in user behind a request or a socket. */
export type Viewer = Row<'users'> & {tokenHash: Buffer};
