// Runs the native checks that need no Apple or Android SDK. None is a compile.
const {checkAutolinking} = require('./native_checks/autolinking');
const {checkCodegen} = require('./native_checks/codegen');
const {checkProjectFiles} = require('./native_checks/project_files');
const {checkSyntax} = require('./native_checks/syntax');

const CHECKS = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  projects: checkProjectFiles,
  syntax: checkSyntax,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    process.stdout.write(`${name}: ${runCheck()}\n`);
  } catch (error) {
    process.stderr.write(`${name} failed: ${error.message}\n`);
    process.exitCode = 1;
  }
}
