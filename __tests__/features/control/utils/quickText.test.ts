import { createQuickText } from '../../../../src/features/control/utils/quickText';
import { displayContentSchema } from '../../../../src/shared/types/animation';
import { DISPLAY_SIZES } from '../../../../src/shared/types/displaySize';

const SIZE = { width: 64, height: 32 };

describe('createQuickText', () => {
  it.each(DISPLAY_SIZES)('creates valid content for $width×$height', size => {
    const { content } = createQuickText('FILE', size);

    expect(displayContentSchema.parse(content)).toMatchObject(size);
  });

  it('uses one frame for text that fits', () => {
    expect(createQuickText('WEG DICHT', SIZE).content.frames).toHaveLength(1);
  });

  it('uses two phases of 2 s for longer text', () => {
    const { content } = createQuickText(
      'ONGEVAL RECHTER STROOK DICHT RITSEN VANAF HIER VOLG DE BORDEN',
      SIZE,
    );

    expect(content.frames.map(frame => frame.durationMs)).toEqual([2000, 2000]);
  });

  it('refuses text that needs more than two phases', () => {
    expect(createQuickText('ONGEVAL '.repeat(14), SIZE)).toEqual({
      result: 'tooLong',
    });
  });

  it('cuts the name to 40 characters', () => {
    const { content } = createQuickText(
      'ONGEVAL RECHTER STROOK DICHT RITSEN VANAF HIER VOLG DE BORDEN',
      SIZE,
    );

    expect(content.name).toBe('ONGEVAL RECHTER STROOK DICHT RITSEN VANA');
  });

  it('puts pasted lines on one line in the name', () => {
    expect(createQuickText('WEG\nDICHT\n', SIZE).content.name).toBe(
      'WEG DICHT',
    );
  });

  it('gives the same id to text that differs only in spacing', () => {
    expect(createQuickText(' WEG  DICHT', SIZE).content.id).toBe(
      createQuickText('WEG DICHT', SIZE).content.id,
    );
  });

  it('gives another id to other text', () => {
    expect(createQuickText('WEG VRIJ', SIZE).content.id).not.toBe(
      createQuickText('WEG DICHT', SIZE).content.id,
    );
  });
});
