import {
  createReassembler,
  decodeChunk,
  encodeChunk,
  fragmentMessage,
} from '@wegbaken/contracts/controller';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const MESSAGE = new Uint8Array(50).fill(1);
const OTHER_MESSAGE = new Uint8Array(50).fill(2);
const fragments = fragmentMessage(MESSAGE, 20);
const otherFragments = fragmentMessage(OTHER_MESSAGE, 20);

function reassembleMessages(packets) {
  const reassembler = createReassembler();
  return packets.map(reassembler.addPacket).filter(message => message !== null);
}

it.each([20, 182, 244, 512])(
  'round-trips any message in packets of %i bytes',
  maxPacketLength => {
    const property = fc.property(
      fc.uint8Array({ maxLength: 1024, size: 'max' }),
      message => {
        expect(
          reassembleMessages(fragmentMessage(message, maxPacketLength)),
        ).toEqual([message]);
      },
    );

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
  },
);

it('fills every packet but the last', () => {
  expect(fragments.map(packet => packet.length)).toEqual([20, 20, 19]);
});

it('refuses to fragment a message above 1,024 bytes', () => {
  expect(() => fragmentMessage(new Uint8Array(1025), 20)).toThrow(
    'message.length 1025 exceeds the limit of 1024',
  );
});

it.each([
  ['its first fragment is lost', [fragments[1], fragments[2]]],
  ['a middle fragment is lost', [fragments[0], fragments[2]]],
  ['its last fragment is lost', [fragments[0], fragments[1]]],
  ['its fragments are reordered', [fragments[0], fragments[2], fragments[1]]],
  [
    'a fragment is truncated',
    [fragments[0], fragments[1].subarray(0, 10), fragments[2]],
  ],
  [
    'a fragment belongs to another message',
    [fragments[0], otherFragments[1], fragments[2]],
  ],
  [
    'it has a trailing byte',
    [fragments[0], fragments[1], Uint8Array.of(...fragments[2], 0)],
  ],
  [
    'its length prefix exceeds the limit',
    [Uint8Array.of(0, 0xff, 0xff, 1), fragments[1]],
  ],
])('loses only one message when %s', (_, damagedPackets) => {
  expect(reassembleMessages([...damagedPackets, ...otherFragments])).toEqual([
    OTHER_MESSAGE,
  ]);
});

it.each([
  [
    'a duplicate first fragment',
    [fragments[0], fragments[0], fragments[1], fragments[2]],
  ],
  [
    'a duplicate middle fragment',
    [fragments[0], fragments[1], fragments[1], fragments[2]],
  ],
  [
    'a duplicate last fragment',
    [fragments[0], fragments[1], fragments[2], fragments[2]],
  ],
  [
    'an empty packet',
    [fragments[0], new Uint8Array(0), fragments[1], fragments[2]],
  ],
])('delivers a message once despite %s', (_, packets) => {
  expect(reassembleMessages(packets)).toEqual([MESSAGE]);
});

it('delivers nothing from arbitrary packets, and then the next valid message', () => {
  const packet = fc
    .tuple(fc.nat(3), fc.uint8Array({ maxLength: 40, max: 20 }))
    .map(([index, data]) => Uint8Array.of(index, ...data));
  const property = fc.property(
    fc.array(fc.oneof(packet, fc.uint8Array())),
    packets => {
      expect(reassembleMessages([...packets, ...fragments])).toEqual([MESSAGE]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('never delivers a mixture of two messages', () => {
  const packets = fc.array(fc.constantFrom(...fragments, ...otherFragments), {
    minLength: 20,
    maxLength: 40,
  });
  const property = fc.property(packets, mixedPackets => {
    expect([MESSAGE, OTHER_MESSAGE]).toEqual(
      expect.arrayContaining(reassembleMessages(mixedPackets)),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('round-trips a chunk with a two-byte offset', () => {
  const chunk = { uploadId: 255, offset: 34_799, data: Uint8Array.of(9) };

  expect(decodeChunk(encodeChunk(chunk))).toEqual(chunk);
});

it('rejects a chunk without data', () => {
  expect(decodeChunk(Uint8Array.of(1, 0, 0))).toBeNull();
});
