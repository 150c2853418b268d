import closeWithGrace from 'close-with-grace';
import { runCommand } from './core/setup-error';
import { startServer } from './server';

await runCommand(async () => {
  const { services, stop } = await startServer(process.env);
  closeWithGrace({ delay: 20_000, logger: services.log }, async ({ err, signal }) => {
    services.log[err ? 'error' : 'info']({ err, signal }, 'shutting down');
    await stop();
  });
});
