import { ApiError } from '../ApiError.js';

/** @param {string} message is shown to the reviewer */
export function createConflictError(message) {
  return new ApiError(409, 'conflict', message);
}
