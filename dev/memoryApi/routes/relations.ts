import type { ObjectList, Relation, RelationInput, RelationList } from '../../../src/services/api';
import { buildRelation } from '../builders/relations';
import { addEntity, buildList, findById, type Routes } from '../routing';

export const relationRoutes: Routes = {
  'GET /relations': (_request, { relations }): RelationList => buildList(relations),
  'POST /relations': ({ body }, { relations }): Relation =>
    addEntity(relations, buildRelation(body as RelationInput)),
  'GET /relations/:id': ({ id }, { relations }): Relation => findById(relations, id),
  'PATCH /relations/:id': ({ id, body }, { relations }): Relation =>
    Object.assign(findById(relations, id), body),
  'GET /objects': ({ query }, { objects }): ObjectList =>
    buildList(objects.filter(object => object.relationId === query.relationId)),
};
