/** A failed API call. `status` is null if no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    /** The server's error code, or `network_error`, `timeout` or `cancelled`. */
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
