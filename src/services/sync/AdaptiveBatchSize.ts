import { ApiError } from '../api/ApiError';

/** A request this fast would still meet the 15 s timeout at twice its size, with a margin. */
const FAST_REQUEST_MS = 4000;

/** The number of items or rows in one request. It halves after a timeout, so that a slow link still makes progress. */
export class AdaptiveBatchSize {
  value: number;

  constructor(private readonly maximum: number) {
    this.value = maximum;
  }

  /** Runs `sendRequest` and adjusts the size by its outcome. `usedSize` is the size that the request really had. */
  async measureRequest<Response>(usedSize: number, sendRequest: () => Promise<Response>): Promise<Response> {
    const startTime = performance.now();
    try {
      const response = await sendRequest();
      if (performance.now() - startTime < FAST_REQUEST_MS)
        this.value = Math.min(this.maximum, this.value * 2);
      return response;
    } catch (error) {
      if (error instanceof ApiError && (error.code === 'timeout' || error.code === 'request_too_large')) {
        this.value = Math.ceil(usedSize / 2);
      }
      throw error;
    }
  }
}
