import { buildCatalogue } from '../../../scripts/systemImages/buildCatalogue';
import { getBundledCatalogue } from '../../../src/shared/services/catalogue/bundledCatalogue';

describe('buildCatalogue', () => {
  it('matches the committed asset, which `npm run generate:images` rebuilds', () => {
    expect(buildCatalogue()).toEqual(getBundledCatalogue());
  });
});
