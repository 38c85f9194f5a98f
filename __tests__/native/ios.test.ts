import { readFileSync } from 'node:fs';
import { version } from '../../package.json';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const project = readFileSync('ios/Wegbaken.xcodeproj/project.pbxproj', 'utf8');
const infoPlist = readFileSync('ios/Wegbaken/Info.plist', 'utf8');

it('has the version of package.json in both configurations', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

it.each([
  'Info.plist',
  'en.lproj/InfoPlist.strings',
  'nl.lproj/InfoPlist.strings',
])('%s has a usage text for Bluetooth only', filename => {
  const text = readFileSync(`ios/Wegbaken/${filename}`, 'utf8');

  expect(text.match(/NS\w+UsageDescription/g)).toEqual([
    'NSBluetoothAlwaysUsageDescription',
  ]);
});

it.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  filename => {
    expect(project).toContain(`/* ${filename} in Resources */,`);
  },
);

it('registers the icon font', () => {
  expect(infoPlist).toContain('<string>MaterialDesignIcons.ttf</string>');
});

it('has an app icon without an alpha channel', () => {
  const png = readFileSync(
    'ios/Wegbaken/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
