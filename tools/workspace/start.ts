// `npm start`: builds what is stale, then hands the arguments to the command line.
import { buildTargets } from './targets';

const hasOwnPack = process.argv.some((argument) => /^--pack(=|$)/.test(argument));

void buildTargets(hasOwnPack ? ['web'] : ['web', 'sample']).then(() => import('../cli/main'));
