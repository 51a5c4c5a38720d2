export * from './access/abilities';
export type { Role, Site, User } from './access/records';
export * from './access/visibility';
export * from './assets/figures';
export type { Asset, AssetFigures, AssetSummary } from './assets/records';
export * from './assets/scope';
export { assetLabel } from './assets/status';
export * from './assets/summary';
export * from './assets/timeline';
export type { Attachment, Upload } from './attachments/records';
export * from './attachments/storage-keys';
export * from './changes/apply';
export type { Change, ChangeEnvelope, ChangeName, Intent, Payload } from './changes/change';
export type { Actor } from './changes/context';
export { type Refusal, type RefusalCode, refusalMessages, refusalOf } from './changes/refusal';
export * from './histories/attempt';
export * from './histories/blank';
export * from './histories/cost';
export * from './histories/detail';
export * from './histories/imported';
export * from './histories/kinds';
export type {
  Confirmation,
  HistoryFlag,
  HistorySignature,
  ScanMethod,
  TrailStep,
  WorkHistory,
} from './histories/records';
export type { Inspection } from './inspections/records';
export * from './jobs/new-job';
export type { HandoverNote, SignedBy, Sop, Task, WorkOrder } from './jobs/records';
export * from './jobs/state';
export * from './jobs/urgency';
export * from './limits';
export type { Meter, MeterReading } from './meters/records';
export * from './meters/service';
export * from './parts/quantities';
export type { Part, PartLine, StockLevel, Store, Transaction } from './parts/records';
export type {
  AssetWorkQuery,
  AssetWorkResponse,
  HistoriesQuery,
  HistoriesResponse,
  HistoryDetail,
  TimelineEntry,
  TimelineFilter,
} from './protocol/reads';
export type {
  ChangeResult,
  ErrorResponse,
  LoginResponse,
  Nudge,
  PullResponse,
  PushRequest,
  PushResponse,
  RecordsByEntity,
} from './protocol/sync';
export type { Entity, RecordOf } from './records/entities';
export * from './records/lookups';
export * from './records/memory-records';
export type { RecordReader, Write } from './records/reader';
export * from './records/retention';
export { StagedRecords } from './records/staged-records';
export type { WorkRequest } from './requests/records';
export * from './tags/tags';
export * from './time/duration';
export type { TimeEntry, Timer } from './time/records';
export * from './time/spans';
export * from './values/decimal';
export type { Priority, Signature } from './values/fields';
export * from './values/instant';
export * from './values/site-time';
export * from './values/typed-number';
