// Fails when a release bundle holds a seeded login or the address of a dev-only route.
const { readFileSync } = require('node:fs');

const BUNDLE_PATHS = ['build/ios/main.jsbundle', 'build/android/index.android.bundle'];

function readSeedConstant(fileName, name) {
  const source = readFileSync(`server/dev/seed/${fileName}`, 'utf8');
  const match = new RegExp(`\\b${name}\\s+= "(.+)"`).exec(source);
  if (!match) {
    throw new Error(`server/dev/seed/${fileName} does not declare the constant ${name}`);
  }
  return match[1];
}

const forbiddenTexts = [
  readSeedConstant('company.go', 'Password'),
  readSeedConstant('demo.go', 'DemoAdminEmail'),
  readSeedConstant('demo.go', 'DemoEmployeeEmail'),
  '/dev/companies',
];

for (const bundlePath of BUNDLE_PATHS) {
  const bundle = readFileSync(bundlePath, 'utf8');
  for (const text of forbiddenTexts.filter(candidate => bundle.includes(candidate))) {
    console.error(`${bundlePath} contains "${text}", which belongs to dev code`);
    process.exitCode = 1;
  }
}
