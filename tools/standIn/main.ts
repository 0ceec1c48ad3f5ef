import { startFromCommandLine } from './fromCommandLine';

startFromCommandLine(8787);
