import { createServer, type InlineConfig } from 'vite';
import { runCommand, SetupError } from '../server/src/core/setup-error';
import { hasGateway } from '../server/src/modules/messaging/gateway/gateway.service';
import { startServer } from '../server/src/server';
import accounts from './accounts.json';
import { createDatabaseIfMissing, devDatabaseUrl } from './database';
import { seedOnce } from './demo/seed';
import { phoneProxy, towerProxy } from './proxies';
import { startLocalGateway } from './sms-gateway';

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
  const gateway = await startLocalGateway();
  const server = await startServer({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...(!hasGateway(process.env) && { SMS_GATEWAY_URL: gateway.url }),
    PUBLIC_URL: process.env.PUBLIC_URL || `http://${HOST}:${process.env.PORT || 3000}`,
    DATABASE_URL,
    HOST,
  });
  const port = Number(new URL(server.url).port);

  await Promise.all([
    seedOnce(server),
    serveWithVite('tower/vite.config.ts', { port: port + 1, proxy: towerProxy(server.url) }),
    serveWithVite('dev/phone/vite.config.ts', {
      port: port + 2,
      proxy: { ...phoneProxy(server.url), '/sms/': gateway.url },
    }),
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
