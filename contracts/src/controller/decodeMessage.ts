/** Returns null when `bytes` is not a valid encoding of `messageType`. */
export function decodeMessage<Message>(
  messageType: { decode(bytes: Uint8Array): Message },
  bytes: Uint8Array,
): Message | null {
  try {
    return messageType.decode(bytes);
  } catch {
    // Throwing is the generated decoder's only way to report malformed input.
    return null;
  }
}
