import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios';

import { FakeSyncServer } from './FakeSyncServer';

const ABNORMAL_CLOSURE = 1006;

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function createTimeoutError() {
  return new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}

/** One device's route to the server. It is also that device's `NetworkStatus`. */
class FakeConnection {
  /** Every request attempted, as `{ method, path, token, query, body }`. */
  requests = [];
  isOnline = true;
  readonly sockets = new Set();
  private readonly listeners = new Set();

  /** Replace it to inject a fault. `forward()` hands the request to the server. */
  intercept = async (_request, forward) => forward();

  constructor(readonly baseUrl) {}

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (!isOnline) for (const socket of this.sockets) socket.closeFromServer(ABNORMAL_CLOSURE);
    for (const listener of this.listeners) listener(isOnline);
  }

  /** Intercepts the next request to `path` only. */
  interceptOnce(path, intercept) {
    const previousIntercept = this.intercept;
    this.intercept = (request, forward) => {
      if (request.path !== path) return previousIntercept(request, forward);
      this.intercept = previousIntercept;
      return intercept(request, forward);
    };
  }

  listRoutes() {
    return this.requests.map(({ method, path }) => `${method} ${path}`);
  }
}

/** Routes axios and `WebSocket` to a `FakeSyncServer`, so that the app's own clients run. */
export class FakeNetwork {
  readonly server = new FakeSyncServer();
  private readonly connectionsByHost = new Map();

  constructor() {
    axios.defaults.adapter = (config) => this.sendRequest(config);
    globalThis.WebSocket = createSocketClass(this);
  }

  createConnection() {
    const host = `connection-${this.connectionsByHost.size}.test`;
    const connection = new FakeConnection(`http://${host}`);
    this.connectionsByHost.set(host, connection);
    return connection;
  }

  findConnection(url) {
    return this.connectionsByHost.get(url.split('/')[2]);
  }

  private async sendRequest(config) {
    const connection = this.findConnection(config.baseURL);
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      token: config.headers.Authorization?.replace('Bearer ', ''),
      query: config.params,
      body: config.data ? JSON.parse(config.data) : undefined,
    };
    connection.requests.push(request);
    if (!connection.isOnline) throw createNetworkError();

    const { status, body, headers } = await connection.intercept(request, () =>
      this.server.handleRequest(request),
    );
    if (config.signal?.aborted) throw new CanceledError();

    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, data, headers: new AxiosHeaders(headers), config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
  }
}

function createSocketClass(network) {
  return class FakeWebSocket {
    constructor(url) {
      this.connection = network.findConnection(url);
      this.connection.sockets.add(this);
      if (this.connection.isOnline) setTimeout(() => this.onopen?.());
      else this.closeFromServer(ABNORMAL_CLOSURE);
    }

    send(text) {
      if (!this.connection.sockets.has(this)) return;
      this.disconnect = network.server.connectSocket(JSON.parse(text).token, {
        send: (message) => setTimeout(() => this.onmessage?.({ data: JSON.stringify(message) })),
        close: (code) => this.closeFromServer(code),
      });
    }

    close() {
      this.connection.sockets.delete(this);
      this.disconnect?.();
    }

    closeFromServer(code) {
      this.close();
      setTimeout(() => this.onclose?.({ code }));
    }
  };
}
