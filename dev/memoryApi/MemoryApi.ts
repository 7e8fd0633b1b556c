import type { ErrorResponse, FieldError } from '../../src/services/api';
import { createFixtures, type Fixtures } from './fixtures';
import { routes } from './routes';
import { RouteError, type MemoryRequest } from './routing';

/** How a request fails: before it reaches the server, after it was applied, or with an error response. */
export type Failure =
  'offline' | 'lostResponse' | { status: number; code: string; fields?: FieldError[] };

/** The API's routes over in-memory fixtures, for Jest. It holds no business rules. */
export class MemoryApi {
  readonly fixtures: Fixtures = createFixtures();
  readonly requests: MemoryRequest[] = [];
  private readonly failures = new Map<string, { failure: Failure; remainingCount: number }>();

  /** Fails the next requests to a route such as "GET /relations"; "*" matches every route. */
  failRequests(route: string, failure: Failure, count = Infinity): void {
    this.failures.set(route, { failure, remainingCount: count });
  }

  clearFailures(): void {
    this.failures.clear();
  }

  listRequests(route: string): MemoryRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  readonly fetch = async (httpRequest: Request): Promise<Response> => {
    const request = await parseRequest(httpRequest);
    this.requests.push(request);
    const failure = this.takeFailure(request.route);
    if (failure === 'offline') {
      throw new TypeError('Network request failed');
    }
    if (failure && failure !== 'lostResponse') {
      return buildErrorResponse(failure);
    }
    const response = this.handleRequest(request);
    if (failure === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  private takeFailure(route: string): Failure | undefined {
    const entry = this.failures.get(route) ?? this.failures.get('*');
    return entry && entry.remainingCount-- > 0 ? entry.failure : undefined;
  }

  private handleRequest(request: MemoryRequest): Response {
    const handler = routes[request.route];
    if (!handler) {
      return buildErrorResponse({ status: 404, code: 'not_found' });
    }
    const isPublic = request.route.startsWith('POST /auth/');
    if (
      !isPublic &&
      request.headers.get('Authorization') !== `Bearer ${this.fixtures.accessToken}`
    ) {
      return buildErrorResponse({ status: 401, code: 'invalid_token' });
    }
    try {
      const body = handler(request, this.fixtures);
      if (body instanceof Response) {
        return body;
      }
      return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
    } catch (error) {
      if (error instanceof RouteError) {
        return buildErrorResponse(error);
      }
      throw error;
    }
  }
}

async function parseRequest(request: Request): Promise<MemoryRequest> {
  const url = new URL(request.url);
  const exactRoute = `${request.method} ${url.pathname}`;
  const [, collection, id, ...rest] = url.pathname.split('/');
  const idRoute = `${request.method} /${[collection, ':id', ...rest].join('/')}`;
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    route: id && !(exactRoute in routes) ? idRoute : exactRoute,
    id,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    body: isJson ? await request.json() : undefined,
  };
}

function buildErrorResponse({ status, code, fields = [] }: Exclude<Failure, string>): Response {
  return Response.json({ code, message: code, fields } satisfies ErrorResponse, { status });
}
