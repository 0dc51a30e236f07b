const { execFileSync } = require('node:child_process');
const { rmSync } = require('node:fs');

module.exports = async () => {
  rmSync('.cache/test-packs', { recursive: true, force: true });
  execFileSync(process.execPath, ['--import', 'tsx', 'tools/workspace/main.ts', 'sample', 'fixture'], {
    stdio: 'inherit',
  });
};
