/** The body of every 4xx and 5xx answer. */
export interface RefusalBody {
  /** A sentence that the app shows as it is. */
  message: string;
  /** The request field at fault, where there is one. */
  field?: string;
}
