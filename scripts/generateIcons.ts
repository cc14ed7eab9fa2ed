import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const PROJECT_ROOT = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Cungui/Images.xcassets';

const PNG_COLOR_TYPE_RGB = 2;
const IOS_APP_ICON_PX = 1024;
const IOS_LAUNCH_ICON_PT = 120;
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** An adaptive icon is 108 dp wide, and launchers show the central 72 dp. */
const ADAPTIVE_ICON_DP = 108;

/** Keeps the mark inside the 66 dp circle that no launcher mask cuts. */
const ADAPTIVE_MARK_SCALE = 0.62;

const source = readFileSync(path.join(PROJECT_ROOT, 'assets/icon.svg'), 'utf8');
const definitions = source.slice(
  source.indexOf('<defs>'),
  source.indexOf('</defs>') + '</defs>'.length,
);

const scaleLayer = (layer: string, factor: number) =>
  `<g transform="translate(512 512) scale(${factor}) translate(-512 -512)">${layer}</g>`;

const roundCorners = (layer: string, radius: number) => `
  <clipPath id="corners"><rect width="1024" height="1024" rx="${radius}" /></clipPath>
  <g clip-path="url(#corners)">${layer}</g>`;

const paintWhite = (layer: string) => `
  <filter id="white"><feFlood flood-color="#FFF" /><feComposite in2="SourceAlpha" operator="in" /></filter>
  <g filter="url(#white)">${layer}</g>`;

const BACKGROUND = '<use href="#background" />';
const MARK = '<use href="#mark" />';
const SQUARE_ICON = BACKGROUND + MARK;
const ROUNDED_ICON = roundCorners(SQUARE_ICON, 230);
const CIRCULAR_ICON = roundCorners(BACKGROUND + scaleLayer(MARK, 0.93), 512);

const ANDROID_IMAGES = [
  {
    resource: 'mipmap/ic_launcher',
    sizeDp: 48,
    layer: scaleLayer(ROUNDED_ICON, 0.92),
  },
  {
    resource: 'mipmap/ic_launcher_background',
    sizeDp: ADAPTIVE_ICON_DP,
    layer: BACKGROUND,
  },
  {
    resource: 'mipmap/ic_launcher_foreground',
    sizeDp: ADAPTIVE_ICON_DP,
    layer: scaleLayer(MARK, ADAPTIVE_MARK_SCALE),
  },
  {
    resource: 'mipmap/ic_launcher_monochrome',
    sizeDp: ADAPTIVE_ICON_DP,
    layer: paintWhite(scaleLayer(MARK, ADAPTIVE_MARK_SCALE)),
  },
  {
    resource: 'drawable/ic_notification',
    sizeDp: 24,
    layer: paintWhite(scaleLayer(MARK, 1.28)),
  },
  // The system splash screen shows the central 192 dp circle of a 288 dp image.
  {
    resource: 'drawable/launch_icon',
    sizeDp: 288,
    layer: scaleLayer(CIRCULAR_ICON, 0.5),
  },
];

const renderPng = (layer: string, sizePx: number): Buffer => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${definitions}${layer}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
};

/** App Store Connect rejects an icon that has an alpha channel. */
const removeAlphaChannel = (png: Buffer): Buffer =>
  PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });

const writeImage = (relativePath: string, png: Buffer) => {
  const outputPath = path.join(PROJECT_ROOT, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, png);
};

for (const { resource, sizeDp, layer } of ANDROID_IMAGES) {
  const [type, name] = resource.split('/');
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    writeImage(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      renderPng(layer, sizeDp * scale),
    );
  }
}

writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  removeAlphaChannel(renderPng(SQUARE_ICON, IOS_APP_ICON_PX)),
);

for (const scale of IOS_SCALES) {
  writeImage(
    `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    renderPng(ROUNDED_ICON, IOS_LAUNCH_ICON_PT * scale),
  );
}
