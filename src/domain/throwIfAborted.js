import { AppError } from './AppError';

/** React Native's AbortSignal has no `throwIfAborted` method. `signal` is optional. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}
