export * from './diagnostics';
export * from './errorResponse';
export * from './feedback';
export { countCodePoints, toStorableText } from './text';
