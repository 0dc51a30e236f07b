import { runTool } from './commands';
import { findBrowser } from './find-browser';

export default function globalSetup(): void {
  process.env.CHROME_PATH = findBrowser();
  process.stdout.write(runTool('tools/workspace/main.ts', 'web', 'sample'));
}
