import type {
  Assignment,
  Category,
  Invoice,
  Profile,
  Relation,
  User,
  WorkObject,
} from '../../src/services/api';
import { buildProfile } from './builders/account';

/** The data that the routes serve. A test arranges it before it renders. */
export interface Fixtures {
  accessToken: string;
  profile: Profile;
  users: User[];
  categories: Category[];
  relations: Relation[];
  objects: WorkObject[];
  assignments: Assignment[];
  invoices: Invoice[];
}

export function createFixtures(): Fixtures {
  return {
    accessToken: 'access-1',
    profile: buildProfile(),
    users: [],
    categories: [],
    relations: [],
    objects: [],
    assignments: [],
    invoices: [],
  };
}
