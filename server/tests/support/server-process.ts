import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

interface ProcessExit {
  exitCode: number | null;
  errorOutput: string;
}

export interface ServerProcess {
  exited: Promise<ProcessExit>;
  /** Resolves with the next log record whose message is `message`. */
  waitForLog(message: string): Promise<Record<string, unknown>>;
  /** Resolves with the base URL once the server listens. */
  waitForUrl(): Promise<string>;
  /** Sends SIGTERM and waits for the exit. */
  stop(): Promise<ProcessExit>;
}

/** Runs an entry point in a child process, on a free loopback port, with only the given variables. */
export function spawnServer(entryPath: string, variables: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('../..', import.meta.url),
    env: { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...variables },
  });
  const exited = Promise.all([text(child.stderr), once(child, 'close')]).then(([errorOutput]) => ({
    exitCode: child.exitCode,
    errorOutput,
  }));
  const logLines = on(createInterface(child.stdout), 'line', { close: ['close'] }) as AsyncIterator<[string]>;

  async function waitForLog(message: string): Promise<Record<string, unknown>> {
    for (let line = await logLines.next(); !line.done; line = await logLines.next()) {
      const record = JSON.parse(line.value[0]) as Record<string, unknown>;
      if (record.msg === message) return record;
    }
    throw new Error(`${entryPath} exited before logging "${message}": ${(await exited).errorOutput}`);
  }

  return {
    exited,
    waitForLog,
    waitForUrl: async () => `http://127.0.0.1:${String((await waitForLog('Listening')).port)}`,
    stop(): Promise<ProcessExit> {
      child.kill('SIGTERM');
      return exited;
    },
  };
}
