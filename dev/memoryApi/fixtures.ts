import type {
  AccountingSummary,
  Assignment,
  Category,
  Company,
  Invoice,
  OverdueCount,
  Profile,
  RefusedWork,
  Relation,
  Series,
  User,
  WorkObject,
} from '../../src/services/api';
import { buildCompany, buildProfile } from './builders/account';

/** The data that the routes serve. A test arranges it before it renders. */
export interface Fixtures {
  accessToken: string;
  accountingSummary: AccountingSummary;
  profile: Profile;
  company: Company;
  users: User[];
  categories: Category[];
  relations: Relation[];
  objects: WorkObject[];
  series: Series[];
  assignments: Assignment[];
  overdueCounts: OverdueCount[];
  refusedWork: RefusedWork[];
  invoices: Invoice[];
}

export function createFixtures(): Fixtures {
  return {
    accessToken: 'access-1',
    accountingSummary: { invoiceCount: 0, paymentCount: 0, netCents: 0, vatCents: 0, paidCents: 0 },
    profile: buildProfile(),
    company: buildCompany(),
    users: [],
    categories: [],
    relations: [],
    objects: [],
    series: [],
    assignments: [],
    overdueCounts: [],
    refusedWork: [],
    invoices: [],
  };
}
