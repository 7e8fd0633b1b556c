import type { ImportJob, ImportList } from '../../../src/services/api';
import { buildList, type Routes } from '../routing';

export const importRoutes: Routes = {
  'GET /imports': (): ImportList => ({ ...buildList([]), isHelpAvailable: true }),
  'POST /imports': ({ query }): ImportJob => ({
    id: query.dryRun ? null : 'import-1',
    fileName: 'klanten.csv',
    rows: 1,
    created: 1,
    rejected: 0,
    errors: [],
    createdAt: '2027-01-08T09:00:00Z',
    contents: {
      objectCount: 1,
      orderCount: 1,
      seriesCount: 0,
      visitCount: 0,
      dependsOnVatChoice: true,
      unrecognizedColumns: [],
      notices: [],
      sampleRows: [{ row: 2, name: 'Fam. Mulder', street: 'Kerkstraat 5', amountCents: 1850 }],
    },
  }),
};
