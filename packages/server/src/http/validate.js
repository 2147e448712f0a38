import { Refusal } from '@jarang/shared/errors.js';

/** Gives the input as the yup schema casts it, or refuses with 400. */
export const validate = (schema, input) => {
  try {
    return schema.validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    // yup's own words for a wrong type quote the value, which may be a secret.
    const wrongShape = error.type === 'typeError' || !error.errors;
    throw new Refusal(
      'invalid_request',
      wrongShape
        ? `${error.path || 'The request'} has the wrong type`
        : error.message
    );
  }
};
