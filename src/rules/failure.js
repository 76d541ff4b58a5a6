/** An error that a screen can explain, by the string `<area>.failure.<code>`. */
export class Failure extends Error {
  /**
   * @param {string} area a file of src/translations/en
   * @param {string} code
   * @param {{values?: object, cause?: unknown}} [details] `values` fill the string
   */
  constructor(area, code, {values, cause} = {}) {
    super(`${area}.failure.${code}`, {cause});
    this.name = 'Failure';
    this.code = code;
    this.values = values;
  }
}

/** The string key and values that explain an error. Plain data, fit for the store. */
export const explain = (error) =>
  error instanceof Failure
    ? {key: error.message, values: error.values}
    : {key: 'common.failure.unexpected'};
