import { createServer } from 'vite';
import { startFromCommandLine } from './standIn/fromCommandLine';

async function main() {
  Object.assign(process.env, (await startFromCommandLine(0)).variables);
  const preview = await createServer();
  await preview.listen();
  preview.printUrls();
}

main();
