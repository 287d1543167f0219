import { Refusal } from '../../rules/Refusal.js';

const WORTH_RETRYING = [401, 408, 429];

/** A call that failed. `status` is undefined when the server gave no answer. */
export class BackendError extends Refusal {
  constructor(code, status) {
    super(`serverErrors.${code}`);
    this.code = code;
    this.status = status;
    // Sending the same request again would get the same answer.
    this.isFinal =
      status >= 400 && status < 500 && !WORTH_RETRYING.includes(status);
  }
}
