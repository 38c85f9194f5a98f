import { writeFileSync } from 'node:fs';
import { type RenderedImage, Resvg } from '@resvg/resvg-js';
import { createIconSvg, type IconStyle } from './icons/iconSvg';
import { encodeOpaquePng } from './icons/opaquePng';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ASSET_DIRECTORY = 'ios/Wegbaken/Images.xcassets';
// Xcode derives every other size from this one.
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_PT = 136;

const SQUARE_STYLE: IconStyle = {
  viewSize: 21,
  cornerRadius: 0,
  hasPanel: true,
};
const ROUNDED_STYLE: IconStyle = { ...SQUARE_STYLE, cornerRadius: 3 };
// A launcher may mask everything outside the central 66 of 108 dp.
const ADAPTIVE_STYLE: IconStyle = { ...SQUARE_STYLE, viewSize: 33 };

const ANDROID_ICONS = [
  { name: 'ic_launcher', sizeDp: 48, style: ROUNDED_STYLE },
  { name: 'ic_launcher_foreground', sizeDp: 108, style: ADAPTIVE_STYLE },
  {
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    style: { ...ADAPTIVE_STYLE, hasPanel: false },
  },
];

function renderIcon(style: IconStyle, sizePx: number): RenderedImage {
  return new Resvg(createIconSvg(style), {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  }).render();
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  for (const { name, sizeDp, style } of ANDROID_ICONS) {
    writeFileSync(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`,
      renderIcon(style, sizeDp * scale).asPng(),
    );
  }
}

writeFileSync(
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  encodeOpaquePng(renderIcon(SQUARE_STYLE, IOS_ICON_SIZE_PX)),
);

for (const scale of [2, 3]) {
  writeFileSync(
    `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderIcon(ROUNDED_STYLE, LAUNCH_LOGO_SIZE_PT * scale).asPng(),
  );
}
