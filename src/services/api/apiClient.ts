import { nanoid } from '@reduxjs/toolkit';
import {
  fetchBaseQuery,
  type BaseQueryApi,
  type FetchArgs,
  type FetchBaseQueryArgs,
} from '@reduxjs/toolkit/query';
import { REQUEST_TIMEOUT_MS } from '../../config';
import type { Environment, Tokens } from '../device';
import { signedOut } from '../session';
import { convertFetchError, type ApiFailure } from './apiFailure';

export type ApiResult =
  { data: unknown; error?: undefined } | { data?: undefined; error: ApiFailure };

export interface ApiRequest extends Omit<FetchArgs, 'headers'> {
  headers?: Record<string, string | undefined>;
  /** Stores the response on the device under this name. The result's data is then a LocalFile. */
  fileName?: string;
}

type FetchQuery = ReturnType<typeof fetchBaseQuery>;

const UNAUTHORIZED = 401;

const SESSION_ENDED: ApiFailure = {
  kind: 'refused',
  status: UNAUTHORIZED,
  code: 'invalid_refresh_token',
  fields: [],
};

/** Sends requests with the access token, refreshing it when needed. One instance serves a store. */
export class ApiClient {
  private readonly fetchQuery: FetchQuery;
  private pendingRefresh: Promise<ApiResult> | null = null;
  private unansweredWrite: { signature: string; idempotencyKey: string } | null = null;

  constructor(readonly environment: Environment) {
    this.fetchQuery = this.createFetchQuery();
  }

  sendRequest(request: ApiRequest, api: BaseQueryApi): Promise<ApiResult> {
    const needsKey = api.type === 'mutation' && !(request.body instanceof FormData);
    return needsKey ? this.sendWrite(request, api) : this.sendAuthorized(request, api);
  }

  /** Repeating a write that got no answer reuses its key, so the server applies it once. */
  private async sendWrite(request: ApiRequest, api: BaseQueryApi): Promise<ApiResult> {
    const signature = JSON.stringify(request);
    const idempotencyKey =
      this.unansweredWrite?.signature === signature
        ? this.unansweredWrite.idempotencyKey
        : nanoid();
    const headers = { 'Idempotency-Key': idempotencyKey, ...request.headers };
    const result = await this.sendAuthorized({ ...request, headers }, api);
    const isAnswered = !result.error || result.error.kind === 'refused';
    this.unansweredWrite = isAnswered ? null : { signature, idempotencyKey };
    return result;
  }

  private async sendAuthorized(request: ApiRequest, api: BaseQueryApi): Promise<ApiResult> {
    const { tokenStorage } = this.environment.device;
    const sentTokens = await tokenStorage.loadTokens();
    const result = await this.sendOnce(request, sentTokens, api);
    if (result.error?.code !== 'invalid_token') {
      return result;
    }
    // Another request may have refreshed the token while this one was under way.
    if ((await tokenStorage.loadTokens()) === sentTokens) {
      this.pendingRefresh ??= this.refreshTokens(sentTokens, api).finally(() => {
        this.pendingRefresh = null;
      });
      const refresh = await this.pendingRefresh;
      if (refresh.error) {
        return refresh;
      }
    }
    return this.sendOnce(request, await tokenStorage.loadTokens(), api);
  }

  /** Signs out only when the server refuses the refresh token, never on a network error. */
  private async refreshTokens(tokens: Tokens | null, api: BaseQueryApi): Promise<ApiResult> {
    const request = {
      url: '/auth/refresh',
      method: 'POST',
      body: { refreshToken: tokens?.refreshToken },
    };
    // The refresh is shared, so aborting the request that started it must not abort it.
    const result = await this.sendOnce(request, null, {
      ...api,
      signal: new AbortController().signal,
    });
    const { tokenStorage } = this.environment.device;
    if ((await tokenStorage.loadTokens()) !== tokens) {
      // The user signed out meanwhile, so this answer concerns a session that has ended.
      return { error: SESSION_ENDED };
    }
    if (!result.error) {
      await tokenStorage.saveTokens(result.data as Tokens);
    } else if (
      result.error.status === UNAUTHORIZED ||
      (!tokens && result.error.kind === 'refused')
    ) {
      api.dispatch(signedOut());
    }
    return result;
  }

  private async sendOnce(
    { fileName, ...request }: ApiRequest,
    tokens: Tokens | null,
    api: BaseQueryApi,
  ): Promise<ApiResult> {
    const headers = {
      ...this.environment.device.tokenStorage.requestHeaders,
      ...request.headers,
      Authorization: tokens ? `Bearer ${tokens.accessToken}` : undefined,
    };
    const fetchQuery = fileName
      ? this.createFetchQuery(input => this.fetchFile(input as Request, fileName))
      : this.fetchQuery;
    const result = await fetchQuery({ ...request, headers }, api, {});
    return result.error ? { error: convertFetchError(result.error) } : { data: result.data };
  }

  private createFetchQuery(fetchFn?: FetchBaseQueryArgs['fetchFn']): FetchQuery {
    const baseUrl = this.environment.apiUrl;
    return fetchBaseQuery({ baseUrl, timeout: REQUEST_TIMEOUT_MS, fetchFn });
  }

  /** Lets the device download the body, and responds with the LocalFile as JSON. */
  private async fetchFile(request: Request, fileName: string): Promise<Response> {
    const result = await this.environment.device.files.downloadFile(request, fileName);
    return 'uri' in result ? new Response(JSON.stringify(result)) : result;
  }
}
