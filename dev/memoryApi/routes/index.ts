import type { Routes } from '../routing';
import { accountRoutes } from './account';
import { accountingRoutes } from './accounting';
import { assignmentRoutes } from './assignments';
import { importRoutes } from './imports';
import { invoiceRoutes } from './invoices';
import { planningRoutes } from './planning';
import { messageRoutes } from './messages';
import { relationRoutes } from './relations';
import { workListRoutes } from './workList';

export const routes: Routes = {
  ...accountRoutes,
  ...accountingRoutes,
  ...assignmentRoutes,
  ...importRoutes,
  ...invoiceRoutes,
  ...planningRoutes,
  ...messageRoutes,
  ...relationRoutes,
  ...workListRoutes,
};
