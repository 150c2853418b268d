import { createServer, type InlineConfig } from 'vite';
import { runCommand, SetupError } from '../server/src/core/setup-error';
import { startServer } from '../server/src/server';
import accounts from './accounts.json';
import { createDatabaseIfMissing, devDatabaseUrl } from './database';
import { seedOnce } from './demo/seed';
import { phoneProxy, towerProxy } from './proxies';

const HOST = '127.0.0.1';

const serveWithVite = async (configFile: string, server: InlineConfig['server']): Promise<void> => {
  const vite = await createServer({
    configFile,
    logLevel: 'warn',
    server: { host: HOST, strictPort: true, ...server },
  });
  await vite.listen().catch(() => {
    throw new SetupError(
      `Port ${server?.port} is in use. Set PORT to the first of three free ports.`,
    );
  });
};

await runCommand(async () => {
  const DATABASE_URL = devDatabaseUrl();
  await createDatabaseIfMissing(DATABASE_URL);
  const server = await startServer({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL, HOST });
  const port = Number(new URL(server.url).port);

  await Promise.all([
    seedOnce(server),
    serveWithVite('tower/vite.config.ts', { port: port + 1, proxy: towerProxy(server.url) }),
    serveWithVite('dev/phone/vite.config.ts', { port: port + 2, proxy: phoneProxy(server.url) }),
  ]);

  console.log(`
Haulnote is running.

  API            http://${HOST}:${port}
  Control Tower  http://${HOST}:${port + 1}
  Driver app     http://${HOST}:${port + 2}

Test logins:

${accounts.map(({ role, email, password }) => `  ${role.padEnd(9)} ${email.padEnd(27)} ${password}`).join('\n')}
`);
});
