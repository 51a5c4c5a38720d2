// Everything that needs zod at run time. The rules in index.ts do not, so a screen can draw before it loads.
export { role } from './access/records';
export { changeEnvelope, parseChange, payloadSchemas } from './changes/change';
export * from './protocol/reads';
export * from './protocol/sync';
export { recordSchemas } from './records/entities';
export * as fields from './values/fields';
