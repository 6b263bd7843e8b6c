import type pg from 'pg';
import type {Settings} from '../../../server/src/settings';

export const loadDemoData = async (_settings: Settings, _store: pg.Pool) => {};
