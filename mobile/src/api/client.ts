import axios from 'axios';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called when the server rejects the current token. */
  onUnauthenticated(): void;
}

export interface ApiClient {
  baseUrl: string;
  /** Adds the bearer header and rejects with `ApiError`. */
  http: AxiosInstance;
  getAuthHeaders(): Record<string, string>;
  /** Sends a request and validates the response body with `schema`. */
  requestJson<Schema extends z.ZodType>(
    schema: Schema,
    config: AxiosRequestConfig,
  ): Promise<z.output<Schema>>;
}

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthenticated,
}: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  function getAuthHeaders(): Record<string, string> {
    const token = getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  http.interceptors.request.use(config => {
    config.headers.set(getAuthHeaders());
    return config;
  });

  http.interceptors.response.use(undefined, (error: unknown) => {
    const apiError = toApiError(error);
    // A late 401 for a replaced token must not end the new session.
    const usedCurrentToken =
      axios.isAxiosError(error) &&
      error.config?.headers.Authorization === getAuthHeaders().Authorization;
    if (apiError.status === 401 && usedCurrentToken) onUnauthenticated();
    throw apiError;
  });

  return {
    baseUrl,
    http,
    getAuthHeaders,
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
