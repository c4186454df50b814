import { normalizeInput } from './normalizeInput';

export const RESET_CONFIRMATION = 'RESET';

export function isResetConfirmed(text: string): boolean {
  return normalizeInput(text).toUpperCase() === RESET_CONFIRMATION;
}
