import { dropDatabase } from '../../dev/server/database.ts';
import { DATABASE_URL } from './environment';

export default function dropTestDatabase() {
  return dropDatabase(DATABASE_URL);
}
