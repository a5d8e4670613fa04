import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type Router } from 'express';

interface HeldResponse {
  /** Resolves once the response has been calculated. */
  calculated: Promise<void>;
  release(): void;
}

export interface FakeHttpServer {
  url: string;
  /** `METHOD /path` of each request, in order. */
  requests: string[];
  countRequests(pathPart: string): number;
  /** Answers the next request whose path contains `pathPart` with `status` and `body`. */
  overrideNextResponse(pathPart: string, status: number, body?: object | string): void;
  /** Withholds the JSON response to the next request whose path contains `pathPart`. */
  holdNextResponse(pathPart: string): HeldResponse;
  close(): Promise<void>;
}

/** Serves `router` on a free loopback port, with request recording and fault injection. */
export async function startFakeHttpServer(router: Router): Promise<FakeHttpServer> {
  const requests: string[] = [];
  const interceptors = new Map<string, express.RequestHandler>();

  const app = express().use((request, response, next) => {
    requests.push(`${request.method} ${request.path}`);
    const match = [...interceptors].find(([pathPart]) => request.path.includes(pathPart));
    if (!match) return next();
    const [pathPart, intercept] = match;
    interceptors.delete(pathPart);
    return intercept(request, response, next);
  }, router);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    countRequests: (pathPart) => requests.filter((request) => request.includes(pathPart)).length,

    overrideNextResponse(pathPart, status, body): void {
      interceptors.set(pathPart, (_request, response) => void response.status(status).send(body));
    },

    holdNextResponse(pathPart): HeldResponse {
      const events = new EventTarget();
      const released = once(events, 'release');
      interceptors.set(pathPart, (_request, response, next) => {
        const sendJson = response.json.bind(response);
        response.json = (body: unknown): express.Response => {
          const snapshot = structuredClone(body);
          void released.then(() => sendJson(snapshot));
          events.dispatchEvent(new Event('calculate'));
          return response;
        };
        next();
      });
      return {
        calculated: once(events, 'calculate').then(() => undefined),
        release: () => events.dispatchEvent(new Event('release')),
      };
    },

    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
