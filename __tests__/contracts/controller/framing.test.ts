import {
  createReassembler,
  decodeChunk,
  encodeChunk,
  fragmentMessage,
} from '@wegbaken/contracts/controller';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const FIRST_MESSAGE = new Uint8Array(50).fill(1);
const SECOND_MESSAGE = new Uint8Array(50).fill(2);
const first = fragmentMessage(FIRST_MESSAGE, 20);
const second = fragmentMessage(SECOND_MESSAGE, 20);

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
  expect(first.map(packet => packet.length)).toEqual([20, 20, 19]);
});

it('refuses to fragment a message above 1,024 bytes', () => {
  expect(() => fragmentMessage(new Uint8Array(1025), 20)).toThrow(
    'message.length 1025 exceeds the limit of 1024',
  );
});

it.each([
  ['its first fragment is lost', [first[1], first[2]]],
  ['a middle fragment is lost', [first[0], first[2]]],
  ['its last fragment is lost', [first[0], first[1]]],
  ['its fragments are reordered', [first[0], first[2], first[1]]],
  ['a fragment is truncated', [first[0], first[1].subarray(0, 10), first[2]]],
  ['a fragment belongs to another message', [first[0], second[1], first[2]]],
  [
    'it has a trailing byte',
    [first[0], first[1], Uint8Array.of(...first[2], 0)],
  ],
  [
    'its length prefix exceeds the limit',
    [Uint8Array.of(0, 0xff, 0xff, 1), first[1]],
  ],
])('loses only one message when %s', (_, damagedPackets) => {
  expect(reassembleMessages([...damagedPackets, ...second])).toEqual([
    SECOND_MESSAGE,
  ]);
});

it.each([
  ['a duplicate first fragment', [first[0], first[0], first[1], first[2]]],
  ['a duplicate middle fragment', [first[0], first[1], first[1], first[2]]],
  ['a duplicate last fragment', [first[0], first[1], first[2], first[2]]],
  ['an empty packet', [first[0], new Uint8Array(0), first[1], first[2]]],
])('delivers a message once despite %s', (_, packets) => {
  expect(reassembleMessages(packets)).toEqual([FIRST_MESSAGE]);
});

it('delivers nothing from arbitrary packets, and then the next valid message', () => {
  const packet = fc
    .tuple(fc.nat(3), fc.uint8Array({ maxLength: 40, max: 20 }))
    .map(([index, data]) => Uint8Array.of(index, ...data));
  const property = fc.property(
    fc.array(fc.oneof(packet, fc.uint8Array())),
    packets => {
      expect(reassembleMessages([...packets, ...first])).toEqual([
        FIRST_MESSAGE,
      ]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('never delivers a mixture of two messages', () => {
  const packets = fc.array(fc.constantFrom(...first, ...second), {
    minLength: 20,
    maxLength: 40,
  });
  const property = fc.property(packets, mixedPackets => {
    expect([FIRST_MESSAGE, SECOND_MESSAGE]).toEqual(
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
