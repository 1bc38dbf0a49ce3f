// Renders assets/icon.svg for Android, iOS and the browser. The results are
// committed; run `node scripts/renderIcons.js` after changing the drawing.
import {copyFile, mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SIDE = 1024;
const ANDROID = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS = 'ios/BibleReadingPrayer/Images.xcassets';

const inProject = (file) => path.join(import.meta.dirname, '..', file);
const drawing = await readFile(inProject('assets/icon.svg'), 'utf8');
const [ground, groundColor] = drawing.match(
  /<rect id="ground".*fill="(.+)"\/>/,
);

/** The drawing without its ground, with `margin` more on each side. */
function markOnly(margin) {
  const side = SIDE + 2 * margin;
  const viewBox = `viewBox="${-margin} ${-margin} ${side} ${side}"`;
  return sharp(
    Buffer.from(drawing.replace(ground, '').replace(/viewBox=".+?"/, viewBox)),
  );
}

const rounded = () => sharp(Buffer.from(drawing));
// For systems that cut their own shape. The App Store refuses transparency.
const square = (margin) => markOnly(margin).flatten({background: groundColor});

const icons = [
  ['web/public/icon-192.png', 192, rounded()],
  ['web/public/icon-512.png', 512, rounded()],
  ['web/public/icon-maskable-512.png', 512, square(96)],
  ['web/public/apple-touch-icon.png', 180, square(0)],
  [`${IOS}/AppIcon.appiconset/icon.png`, SIDE, square(0)],
  [`${IOS}/LaunchIcon.imageset/icon@2x.png`, 240, rounded()],
  [`${IOS}/LaunchIcon.imageset/icon@3x.png`, 360, rounded()],
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const mipmap = `${ANDROID}/mipmap-${density}`;
    return [
      [`${mipmap}/ic_launcher.png`, 48 * scale, rounded()],
      // A launcher may cut away all but the middle 66 of the 108 dp.
      [`${mipmap}/ic_launcher_foreground.png`, 108 * scale, markOnly(300)],
      [`${mipmap}/ic_notification.png`, 24 * scale, markOnly(-130)],
    ];
  }),
];

for (const [file, size, image] of icons) {
  await mkdir(path.dirname(inProject(file)), {recursive: true});
  await image.resize(size).png({compressionLevel: 9}).toFile(inProject(file));
}
await copyFile(
  inProject('assets/icon.svg'),
  inProject('web/public/favicon.svg'),
);
