/**
 * A failure that has a name. The backend sends `code` and `message`, and the app words it from
 * `errors.<code>` in its locales, filled with `details`.
 */
export class Problem extends Error {
  constructor(code, message = code, details = {}) {
    super(message);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}
