const { execFileSync } = require('node:child_process');

module.exports = async () => {
  execFileSync(process.execPath, ['--import', 'tsx', 'tools/workspace/main.ts', 'sample', 'fixture'], { stdio: 'inherit' });
};
