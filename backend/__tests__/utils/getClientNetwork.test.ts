import { getClientNetwork } from '../../src/utils/getClientNetwork';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['192.0.2.1:51234', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:a:b:c:d', '2001:0db8:0001:0002::/64'],
  ['[2001:DB8:1:2::9]:51234', '2001:0db8:0001:0002::/64'],
  ['2001:db8::2:a:b:c:d', '2001:0db8:0000:0002::/64'],
  ['::1', '0000:0000:0000:0000::/64'],
])('maps %s to %s', (clientAddress, expectedNetwork) => {
  expect(getClientNetwork(clientAddress)).toBe(expectedNetwork);
});
