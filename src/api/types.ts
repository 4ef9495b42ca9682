import type { components } from './schema';

type Schemas = components['schemas'];

export type SyncRecord = Schemas['SyncRecord'];
export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];
export type Device = Schemas['Device'];
export type DeviceCredentials = Schemas['DeviceCredentials'];
export type DeviceRegistration = Schemas['DeviceRegistration'];
export type LinkCode = Schemas['LinkCode'];
export type RecoveryCode = Schemas['RecoveryCode'];
export type ValidationErrorResponse = Schemas['ValidationErrorResponse'];
