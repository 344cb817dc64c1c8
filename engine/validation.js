import {EngineError, ErrorCode} from './errors.js';

export const assertOneOf = (name, value, allowedValues) => {
  if (!allowedValues.includes(value)) {
    throw new EngineError(
      ErrorCode.INVALID_ARGUMENT,
      `${name} must be one of ${allowedValues.join(', ')}; got ${value}`,
    );
  }
};

export const assertInRange = (name, value, minimum, maximum) => {
  if (!(value >= minimum && value <= maximum)) {
    throw new EngineError(
      ErrorCode.INVALID_ARGUMENT,
      `${name} must be a number from ${minimum} to ${maximum}; got ${value}`,
    );
  }
};
