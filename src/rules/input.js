import {Failure} from './failure.js';

/** Makes a function that cleans input by a zod schema, or throws a Failure whose code is the schema's message. */
export const readerOf = (area, schema) => (input) => {
  const {data, error} = schema.safeParse(input);
  if (error) {
    throw new Failure(area, error.issues[0].message);
  }
  return data;
};
