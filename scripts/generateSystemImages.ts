import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCatalogue } from './systemImages/buildCatalogue';
import { renderContactSheet } from './systemImages/contactSheet';

const catalogue = buildCatalogue();
writeFileSync(
  path.join(__dirname, '../src/shared/assets/generated/systemImages.json'),
  `${JSON.stringify(catalogue, null, 2)}\n`,
);
writeFileSync(
  path.join(__dirname, '../docs/images/system-images.png'),
  renderContactSheet(catalogue),
);
