import type {
  ObjectList,
  Relation,
  RelationCounts,
  RelationInput,
  RelationList,
  RelationSummary,
} from '../../../src/services/api';
import { buildRelation } from '../builders/relations';
import { addEntity, buildList, findById, type Routes } from '../routing';

export const relationRoutes: Routes = {
  'GET /relations': (_request, { relations }): RelationList => buildList(relations),
  'GET /relations/counts': (_request, { relations }): RelationCounts => ({
    customerCount: relations.filter(({ kind }) => kind === 'customer').length,
    clientCount: relations.filter(({ kind }) => kind === 'client').length,
    inactiveCount: 0,
    nothingPlannedCount: 0,
    paymentOverdueCount: 0,
  }),
  'POST /relations': ({ body }, { relations }): Relation =>
    addEntity(relations, buildRelation(body as RelationInput)),
  'GET /relations/:id': ({ id }, { relations }): Relation => findById(relations, id),
  'PATCH /relations/:id': ({ id, body }, { relations }): Relation =>
    Object.assign(findById(relations, id), body),
  'DELETE /relations/:id': ({ id }, { relations }): Relation =>
    relations.splice(relations.indexOf(findById(relations, id)), 1)[0],
  'GET /relations/:id/summary': ({ id }, { objects, assignments, invoices }): RelationSummary => {
    const countAssignments = (status: string) =>
      assignments.filter(item => item.relationId === id && item.status === status).length;
    return {
      toInvoiceCents: 0,
      outstandingCents: 0,
      creditCents: 0,
      hasInvoices: invoices.some(({ relationId }) => relationId === id),
      objectCount: objects.filter(({ relationId }) => relationId === id).length,
      unfinishedCount: countAssignments('planned'),
      uninvoicedCount: countAssignments('done'),
    };
  },
  'GET /objects': ({ query }, { objects }): ObjectList =>
    buildList(objects.filter(object => object.relationId === query.relationId)),
};
