// A flag, or one code point with its combining marks, emoji modifiers, tags and joined emoji.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}]|\u200d.)*/gu;

/** Splits `text` into user-perceived characters, without line breaks. Hermes has no Intl.Segmenter. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}
