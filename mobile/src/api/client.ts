import axios from 'axios';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Called when the server rejects the token. */
  onUnauthenticated?(): void;
}

export interface ApiClient {
  baseUrl: string;
  authHeaders: Record<string, string>;
  /** Sends the bearer header and rejects with `ApiError`. */
  http: AxiosInstance;
  /** Sends a request and validates the response body with `schema`. */
  requestJson<Schema extends z.ZodType>(
    schema: Schema,
    config: AxiosRequestConfig,
  ): Promise<z.output<Schema>>;
}

export function createApiClient({
  baseUrl,
  token,
  onUnauthenticated,
}: ApiClientOptions): ApiClient {
  const authHeaders: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authHeaders,
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = toApiError(error);
    if (apiError.status === 401) onUnauthenticated?.();
    throw apiError;
  });

  return {
    baseUrl,
    authHeaders,
    http,
    async requestJson(schema, config) {
      const response = await http.request<unknown>(config);
      const body = schema.safeParse(response.data);
      if (body.success) return body.data;
      throw new ApiError(
        'invalid_response',
        `Invalid body from ${config.url}: ${body.error.message}`,
        response.status,
      );
    },
  };
}
