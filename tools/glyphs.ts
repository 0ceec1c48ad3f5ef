// Writes the outlines of the few icons that the app uses. Metro would bundle all 7,000.
import { writeFileSync } from 'node:fs';
import * as icons from '@mdi/js';
import camelCase from 'lodash/camelCase';

const NAMES = `alert arrow-left check-circle-outline chevron-down chevron-left chevron-right
  chevron-up circle-half-full clock-alert-outline clock-remove-outline close
  cloud-off-outline cog cog-outline crosshairs-gps crosshairs-question flag-checkered hiking
  image-filter-hdr magnify magnify-close map-marker
  map-marker-off-outline pencil-outline progress-download refresh share-variant star star-outline
  trash-can-outline waves`.split(/\s+/);

const outlines = NAMES.map(name => [name, icons[camelCase(`mdi ${name}`) as keyof typeof icons]]);
writeFileSync(
  'src/components/glyphs.json',
  `${JSON.stringify(Object.fromEntries(outlines), null, 2)}\n`,
);
