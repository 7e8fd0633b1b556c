import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import type { ErrorResponse, FieldError } from './endpoints.gen';

/** Every way in which a request can fail. */
export interface ApiFailure {
  /** "refused" is a 4xx that repeating will not change; the other kinds are worth a retry. */
  kind: 'offline' | 'timeout' | 'server' | 'refused';
  status?: number;
  code: string;
  fields: FieldError[];
}

const TOO_MANY_REQUESTS = 429;

export function convertFetchError(error: FetchBaseQueryError): ApiFailure {
  if (error.status === 'FETCH_ERROR') {
    return { kind: 'offline', code: 'offline', fields: [] };
  }
  if (error.status === 'TIMEOUT_ERROR') {
    return { kind: 'timeout', code: 'timeout', fields: [] };
  }
  if (typeof error.status !== 'number') {
    return { kind: 'server', code: 'internal_error', fields: [] };
  }
  const body = error.data as Partial<ErrorResponse> | null;
  return {
    kind: error.status >= 500 || error.status === TOO_MANY_REQUESTS ? 'server' : 'refused',
    status: error.status,
    code: body?.code ?? 'internal_error',
    fields: body?.fields ?? [],
  };
}

/** Narrows the error of a query or of `unwrap()`; anything else counts as a server failure. */
export function toApiFailure(error: unknown): ApiFailure {
  const isApiFailure = typeof error === 'object' && error !== null && 'kind' in error;
  return isApiFailure
    ? (error as ApiFailure)
    : { kind: 'server', code: 'internal_error', fields: [] };
}
