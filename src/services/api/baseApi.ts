import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiRequest, ApiResult } from './apiClient';
import type { ApiFailure } from './apiFailure';

// After this an unused entry moves to the size-bounded offline cache of the sync service.
const CACHE_LIFETIME_SECONDS = 10 * 60;

interface EndpointOptions {
  /** Follows nextCursor and returns every item as one list. */
  loadAllPages?: boolean;
}

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

async function loadAllPages(
  sendRequest: (cursor?: string) => Promise<ApiResult>,
): Promise<ApiResult> {
  let list: Page = { items: [], nextCursor: null };
  do {
    const result = await sendRequest(list.nextCursor ?? undefined);
    if (result.error) {
      return result;
    }
    const page = result.data as Page;
    list = { ...page, items: list.items.concat(page.items) };
  } while (list.nextCursor);
  return { data: list };
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure, EndpointOptions> = (
  request,
  api,
  options,
) => {
  const client = api.extra as ApiClient;
  return options?.loadAllPages
    ? loadAllPages(cursor =>
        client.sendRequest({ ...request, params: { ...request.params, cursor } }, api),
      )
    : client.sendRequest(request, api);
};

export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
