import testAccounts from '../../dev/testAccounts.json';
import { verifyBundle } from '../../scripts/bundles/verifyBundle';

const BUNDLE = {
  bundlePath: 'main.jsbundle',
  code: '',
  sourcePaths: ['index.js', 'node_modules/library/dev/warnings.js'],
};

it("accepts a library's own dev directory", () => {
  expect(() => verifyBundle(BUNDLE)).not.toThrow();
});

it('rejects a source from dev/', () => {
  const bundle = { ...BUNDLE, sourcePaths: ['dev/index.js'] };

  expect(() => verifyBundle(bundle)).toThrow(
    'main.jsbundle includes dev/index.js',
  );
});

it.each(['email', 'password'])('rejects the %s of a test login', fieldName => {
  const bundle = {
    ...BUNDLE,
    code: `var value = "${testAccounts[0][fieldName]}";`,
  };

  expect(() => verifyBundle(bundle)).toThrow(
    'main.jsbundle includes the test login',
  );
});
