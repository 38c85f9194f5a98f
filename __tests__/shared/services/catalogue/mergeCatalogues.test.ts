import {
  mergeCatalogues,
  omitReplacedImages,
} from '../../../../src/shared/services/catalogue/mergeCatalogues';
import { createSystemImage } from '../../../support/animations';

const BUNDLED = {
  version: 3,
  images: [
    createSystemImage('arrow', 'Arrow 3'),
    createSystemImage('cross', 'Cross 3'),
  ],
};
const OLDER_DOWNLOAD = {
  version: 2,
  images: [
    createSystemImage('fog', 'Fog 2'),
    createSystemImage('cross', 'Cross 2'),
  ],
};
const WIDE_DOWNLOAD = {
  version: 4,
  images: [createSystemImage('arrow', 'Arrow 4', { width: 96 })],
};

function listNames({ images }) {
  return images.map(image => image.names.en);
}

describe('mergeCatalogues', () => {
  it('prefers a newer bundled catalogue to an older download', () => {
    expect(listNames(mergeCatalogues(BUNDLED, [OLDER_DOWNLOAD]))).toEqual([
      'Arrow 3',
      'Cross 3',
      'Fog 2',
    ]);
  });

  it('takes each image from the highest version that has it', () => {
    expect(
      listNames(mergeCatalogues(BUNDLED, [OLDER_DOWNLOAD, WIDE_DOWNLOAD])),
    ).toEqual(['Arrow 4', 'Cross 3', 'Fog 2']);
  });

  it('keeps the sizes that a newer image lacks', () => {
    const [arrow] = mergeCatalogues(BUNDLED, [WIDE_DOWNLOAD]).images;

    expect(arrow.variants.map(({ width }) => width)).toEqual([96, 48]);
  });
});

describe('omitReplacedImages', () => {
  it('keeps an image that has a size which the new download lacks', () => {
    const download = {
      version: 2,
      images: [createSystemImage('arrow', 'Arrow 2')],
    };

    expect(omitReplacedImages([download], WIDE_DOWNLOAD)).toEqual([download]);
  });
});
