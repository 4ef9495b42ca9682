import { createTestId } from '../builders';
import { listInvalidFields } from './validateRecord';

const MAX_PUSH_RECORD_COUNT = 1_000;
const MAX_PULL_RECORD_COUNT = 5_000;
const LINK_CODE_LIFETIME_MS = 600_000;
const MAX_WRONG_CODE_COUNT = 10;
const POLICY_VIOLATION = 1008;

const NO_CONTENT = { status: 204, body: '' };
const UNAUTHORIZED = { status: 401, body: { detail: 'Invalid token' } };
const NOT_FOUND = { status: 404, body: { detail: 'Not found' } };
const RATE_LIMITED = { status: 429, body: { detail: 'Limit' }, headers: { 'retry-after': '540' } };

function buildValidationError(errors) {
  return { status: 422, body: { detail: 'The request is invalid.', errors } };
}

/** Like the real cursor, it has microseconds and sorts as a string. */
function formatCursor(changeNumber) {
  return `2027-01-01T00:00:00.${String(changeNumber).padStart(6, '0')}Z`;
}

/** The sync API in memory. `contract.test.ts` holds it to the real server's behaviour. */
export class FakeSyncServer {
  devices = [];
  private codes = [];
  private codeCount = 0;
  private changeCount = 0;
  private wrongCodeCount = 0;

  handleRequest({ method, path, token, query = {}, body = {} }) {
    const route = `${method} ${path}`;
    if (route === 'POST /devices') return this.registerDevice(body);

    const caller = this.findDevice(token);
    if (!caller) return UNAUTHORIZED;
    if (route === 'POST /sync/push') return this.pushRecords(caller, body.records);
    if (route === 'GET /sync/pull') return this.pullRecords(caller, query);
    if (route === 'GET /devices') return this.listDevices(caller);
    if (route === 'POST /link-codes') return this.createCode(caller, 'link');
    if (route === 'POST /recovery-codes') return this.createCode(caller, 'recovery');
    if (route === 'DELETE /sync-group') return this.revokeDevices(this.listMembers(caller.group));
    if (route.startsWith('DELETE /devices/')) return this.removeDevice(caller, path.split('/')[2]);
    return NOT_FOUND;
  }

  /** `socket` has `send(message)` and `close(code)`. Returns a function that disconnects it. */
  connectSocket(token, socket) {
    const device = this.findDevice(token);
    if (device) {
      device.sockets.add(socket);
      socket.send({ type: 'ready' });
    } else {
      socket.close(POLICY_VIOLATION);
    }
    return () => device?.sockets.delete(socket);
  }

  /** The records of the group that `token` belongs to, oldest change first. */
  listRecords(token) {
    return [...this.findDevice(token).group.rows.values()].map((row) => row.record);
  }

  /** Stores a record without validating it, as a later version of the server could. */
  storeRecord(token, record) {
    this.upsertRecord(this.findDevice(token).group, record);
  }

  revokeDevices(revokedDevices) {
    this.devices = this.devices.filter((device) => !revokedDevices.includes(device));
    this.codes = this.codes.filter(({ group }) => this.listMembers(group).length > 0);
    for (const { sockets } of revokedDevices) {
      for (const socket of sockets) socket.close(POLICY_VIOLATION);
    }
    return NO_CONTENT;
  }

  private findDevice(token) {
    return this.devices.find((device) => device.token === token);
  }

  private listMembers(group) {
    return this.devices.filter((device) => device.group === group);
  }

  private addDevice(name, group) {
    const id = createTestId();
    const token = `token-${id}`;
    const lastSeenAt = new Date().toISOString();
    this.devices.push({ id, token, name, group, lastSeenAt, sockets: new Set() });
    return { status: 201, body: { id, token } };
  }

  private registerDevice({ name, linkCode }) {
    if (linkCode == null) return this.addDevice(name, { rows: new Map() });
    if (this.wrongCodeCount >= MAX_WRONG_CODE_COUNT) return RATE_LIMITED;

    const text = linkCode.toUpperCase().replace(/[\s-]/g, '');
    const code = this.codes.find((entry) => entry.text === text && entry.expiresAt > Date.now());
    if (!code) {
      this.wrongCodeCount += 1;
      return NOT_FOUND;
    }
    if (code.kind === 'link') this.codes = this.codes.filter((entry) => entry !== code);
    return this.addDevice(name, code.group);
  }

  private listDevices(caller) {
    const body = this.listMembers(caller.group).map(({ id, name, lastSeenAt }) => ({
      id,
      name,
      lastSeenAt,
      isCurrent: id === caller.id,
    }));
    return { status: 200, body };
  }

  private removeDevice(caller, deviceId) {
    const device = this.listMembers(caller.group).find(({ id }) => id === deviceId);
    return device ? this.revokeDevices([device]) : NOT_FOUND;
  }

  private createCode({ group }, kind) {
    this.codeCount += 1;
    const isLinkCode = kind === 'link';
    const text = `7KQ4${String(this.codeCount).padStart(isLinkCode ? 4 : 20, '0')}`;
    const expiresAt = isLinkCode ? Date.now() + LINK_CODE_LIFETIME_MS : Infinity;
    this.codes = this.codes.filter((entry) => entry.group !== group || entry.kind !== kind);
    this.codes.push({ text, kind, group, expiresAt });
    const expiry = isLinkCode ? { expiresAt: new Date(expiresAt).toISOString() } : {};
    return { status: 201, body: { code: text, ...expiry } };
  }

  /** Returns whether `record` was new or newer. `rows` stays in the order of change. */
  private upsertRecord({ rows }, record) {
    const key = `${record.type}/${record.id}`;
    if (rows.has(key) && rows.get(key).record.updatedAt >= record.updatedAt) return false;
    this.changeCount += 1;
    rows.delete(key);
    rows.set(key, { record, changedAt: formatCursor(this.changeCount) });
    return true;
  }

  private pushRecords(caller, records) {
    if (records.length > MAX_PUSH_RECORD_COUNT) {
      return buildValidationError([{ index: null, field: 'records', message: 'Too many' }]);
    }
    const errors = records.flatMap((record, index) =>
      listInvalidFields(record).map((field) => ({ index, field, message: 'Invalid' })),
    );
    if (errors.length > 0) return buildValidationError(errors);

    const accepted = records.filter((record) => this.upsertRecord(caller.group, record));
    const acceptedCount = new Set(accepted.map(({ type, id }) => `${type}/${id}`)).size;
    if (acceptedCount > 0) this.notifyOtherDevices(caller);
    return { status: 200, body: { acceptedCount } };
  }

  private notifyOtherDevices(caller) {
    const otherDevices = this.listMembers(caller.group).filter((device) => device !== caller);
    for (const { sockets } of otherDevices) {
      for (const socket of sockets) socket.send({ type: 'changed' });
    }
  }

  private pullRecords({ group }, { since, limit = MAX_PULL_RECORD_COUNT }) {
    const start = since ?? formatCursor(0);
    const rows = [...group.rows.values()].filter((row) => row.changedAt > start);
    const page = rows.slice(0, limit);
    const body = {
      records: page.map((row) => row.record),
      cursor: page[page.length - 1]?.changedAt ?? start,
      hasMore: rows.length > page.length,
    };
    return { status: 200, body };
  }
}
