import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface DevelopmentServer {
  port: number;
  stop(): Promise<void>;
}

/** Starts the purchase-check server on a free loopback port, with the database of `DATABASE_URL`. */
export async function startDevelopmentServer(): Promise<DevelopmentServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  for await (const line of createInterface({ input: child.stdout })) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port === undefined) continue;
    return {
      port,
      async stop() {
        child.kill();
        await exit;
      },
    };
  }
  throw new Error('The server exited before listening. It needs `npm ci --prefix server` and PostgreSQL.');
}
