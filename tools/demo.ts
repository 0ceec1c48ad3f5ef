import { createServer } from 'vite';
import { startFromCommandLine } from './standIn/fromCommandLine';

async function main() {
  process.env.FORECAST_URL = (await startFromCommandLine(0)).url;
  const preview = await createServer();
  await preview.listen();
  preview.printUrls();
}

main();
