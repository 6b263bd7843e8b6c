import {dropDatabase} from '../../../dev/server/database';

export default () => dropDatabase(process.env.TEMPLATE_DATABASE_URL);
