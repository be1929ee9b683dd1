// Exports both phone bundles, then generates the native projects in a scratch folder and checks what they ask for.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { installMissing } from './lib/install.mjs';
import { inRoot, runExpo } from './lib/run.mjs';

const HOST = 'diary.example.org';
const scratch = mkdtempSync(path.join(tmpdir(), 'diary-phones-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
const read = (...parts) => readFileSync(path.join(scratch, ...parts), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

async function checkBundles() {
  // Hermes has no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const output = inRoot('dist', 'phones');
  await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...flags]);
  assert.deepEqual(readdirSync(path.join(output, '_expo/static/js')).sort(), ['android', 'ios']);
}

async function generateProjects() {
  for (const entry of ['app.config.js', 'package.json', 'assets', 'public']) {
    cpSync(inRoot(entry), path.join(scratch, entry), { recursive: true });
  }
  symlinkSync(inRoot('node_modules'), path.join(scratch, 'node_modules'), 'junction');
  await runExpo(['prebuild', scratch, '--no-install'], { EXPO_PUBLIC_API_URL: `https://${HOST}`, CI: '1' });
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = found(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g);
  assert.deepEqual(asked, ['ACCESS_COARSE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="foodallergydiary"/);
  assert.ok(manifest.includes(`android:scheme="https" android:host="${HOST}" android:pathPrefix="/r/"`));
}

function checkIos() {
  const info = read('ios/FoodAllergyDiary/Info.plist');
  assert.deepEqual(found(info, /<key>NS(\w+)UsageDescription/g), ['Camera', 'LocationWhenInUse', 'PhotoLibrary']);
  assert.doesNotMatch(info, /Allow \$\(PRODUCT_NAME\)/, 'A permission has its library’s stock text');
  assert.match(info, /<string>foodallergydiary</);
  const domains = found(read('ios/FoodAllergyDiary/FoodAllergyDiary.entitlements'), /<string>(\w+:[^<]+)</g);
  assert.deepEqual(domains, [`applinks:${HOST}`, `webcredentials:${HOST}`]);
}

await installMissing({ dev: false });
await generateProjects();
checkAndroid();
checkIos();
await checkBundles();
console.log('Both phone projects ask for the right permissions and links, and both bundles export.');
