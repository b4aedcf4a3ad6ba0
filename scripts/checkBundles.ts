import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { check } from './check';

/** Half the size of the app that this one is measured against. */
const MAX_BYTES = 6_200_000;
const FONT_COUNT = 6;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) =>
    join(folder, name)
  );
}

const [native, web] = [filesIn('dist/native'), filesIn('dist/web')];
const hermes = native.filter((path) => path.endsWith('.hbc'));
const chart = native.filter((path) => /www\.bundle.*\.js$/.test(path));
const chartBytes = Math.max(...chart.map((path) => statSync(path).size));
const bundles = [...hermes, ...chart, ...web.filter((path) => path.endsWith('.js'))];

check(hermes.length === 2, 'there is an iOS and an Android bundle');
check(chart.length > 0, 'the chart is bundled');
for (const path of hermes) {
  const bytes = statSync(path).size + chartBytes;
  check(bytes <= MAX_BYTES, `${path} and the chart come to ${(bytes / 1e6).toFixed(2)} MB`);
}
check(
  !bundles.some((path) => readFileSync(path).includes('marketStandIn')),
  'no shipped bundle holds the stand-in'
);
check(
  web.filter((path) => path.endsWith('.ttf')).length === FONT_COUNT,
  'only the five text fonts and the icon font ship'
);
