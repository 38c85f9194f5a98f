import { getBundledCatalogue } from '../../src/shared/services/catalogue/bundledCatalogue';
import { findSystemImageContent } from '../../src/shared/services/catalogue/systemImageContent';

export function getSystemImage(imageId, size = { width: 48, height: 48 }) {
  return findSystemImageContent(getBundledCatalogue(), imageId, size, 'en');
}
