import type { Fixtures } from './fixtures';

export interface MemoryRequest {
  /** Such as "PATCH /relations/:id". */
  route: string;
  /** The second path segment. */
  id: string;
  query: Record<string, string | undefined>;
  headers: Headers;
  body: unknown;
}

/** A handler returns the JSON body, a Response, or undefined for 204. */
export type Routes = Record<string, (request: MemoryRequest, fixtures: Fixtures) => unknown>;

export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export function findById<Entity extends { id: string }>(entities: Entity[], id: string): Entity {
  const entity = entities.find(candidate => candidate.id === id);
  if (!entity) {
    throw new RouteError(404, 'not_found');
  }
  return entity;
}

export function addEntity<Entity>(entities: Entity[], entity: Entity): Entity {
  entities.push(entity);
  return entity;
}

export function buildList<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}
