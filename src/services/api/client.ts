import { type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay, isNetworkError } from 'axios-retry';

import type { paths } from '@/domain/apiSchema.generated';
import { AppError } from '@/domain/errors';
import type { HttpConfig } from '@/gateways/network';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Route<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];
type JsonContent<Body> = Body extends { content: { 'application/json': infer Json } }
  ? Json
  : never;
type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonContent<Body>
  : never;
type Query<Operation> = Operation extends { parameters: { query?: infer Params } } ? Params : never;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202)]>
  : never;

interface RequestOptions<Operation> {
  /** Values for the route's `{name}` segments. */
  path?: Record<string, string>;
  query?: Query<Operation>;
  body?: RequestBody<Operation>;
  config?: AxiosRequestConfig;
}

/** Typed from the OpenAPI file. Failed requests are retried, so routes must be idempotent. */
export interface ApiClient {
  request<M extends Method, Path extends Route<M>>(
    method: M,
    route: Path,
    options?: RequestOptions<paths[Path][M]>,
  ): Promise<ResponseBody<paths[Path][M]>>;
}

export function createApiClient(httpConfig: HttpConfig, token?: string): ApiClient {
  const http = createAxios({ timeout: REQUEST_TIMEOUT_MS, ...httpConfig });
  if (token) http.defaults.headers.common.Authorization = `Bearer ${token}`;
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: (error) => isNetworkError(error) || (error.response?.status ?? 0) >= 500,
  });

  return {
    async request(method, route, { path = {}, query, body, config } = {}) {
      const url = route.replace(/\{(\w+)\}/g, (_, name: string) => encodePathValue(path, name));
      try {
        const response = await http.request({
          ...config,
          method,
          url,
          params: query ?? {},
          data: body,
        });
        return response.data;
      } catch (error) {
        throw convertRequestError(error);
      }
    },
  };
}

function encodePathValue(path: Record<string, string>, name: string): string {
  const value = path[name];
  if (value === undefined) throw new Error(`options.path has no value for name=${name}`);
  return encodeURIComponent(value);
}

function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<{ code?: string; message?: string } | null>(error)) return error;
  if (!error.response) return new AppError('network', error.message);
  const { data } = error.response;
  return new AppError(data?.code ?? 'server_error', data?.message ?? error.message);
}
