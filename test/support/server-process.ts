import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const BUILT_SERVER = ['server/dist/serve.cli.js'];

export const SOURCE_SERVER = ['--import', 'tsx', 'server/src/serve.cli.ts'];

/** The server as a process of its own, once it listens. `logs` collects its lines. */
export const spawnServer = async (environment: Record<string, string>, command = BUILT_SERVER) => {
  const child = spawn(process.execPath, command, {
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));
  const logs: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logs.push(line);
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exited.then(() =>
      reject(new Error(`The server ended before it listened:\n${logs.join('\n')}`)),
    );
  });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, pid: child.pid, logs, stop };
};
