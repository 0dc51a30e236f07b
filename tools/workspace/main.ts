import { buildTargets } from './targets';

void buildTargets(process.argv.slice(2));
