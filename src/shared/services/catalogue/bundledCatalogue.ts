import systemImages from '../../assets/generated/systemImages.json';
import type { Catalogue } from '../../types/catalogue';

/** A test validates the asset with `catalogueSchema`, so start-up does not. */
export function getBundledCatalogue(): Catalogue {
  return systemImages as Catalogue;
}
