// Reads what `expo export --source-maps` wrote: prints each bundle's size and fails on a stand-in.
import {statSync} from 'node:fs';
import {read} from './files.js';
import {findStandIns} from './standIns.js';

const FOLDER = 'dist/phone';
const {fileMetadata} = JSON.parse(read(`${FOLDER}/metadata.json`));

for (const platform of ['ios', 'android']) {
  const bundle = `${FOLDER}/${fileMetadata[platform].bundle}`;
  const map = JSON.parse(read(`${bundle}.map`));
  const standIns = findStandIns(map);
  const megabytes = (statSync(bundle).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${map.sources.length} sources, ${standIns.length} stand-ins`,
  );
  for (const path of standIns) {
    console.error(`  ${path} must not reach a phone`);
    process.exitCode = 1;
  }
}
