import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { palette } from '@haulnote/presentation/look/palette';
import type { Sharp } from 'sharp';
import { drawLogo, drawStencil, drawTruck } from './artwork';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Haulnote/Images.xcassets';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** In points, as the app draws it while it starts, so that nothing jumps. */
const LAUNCH_LOGO = 96;

const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(points => [2, 3].map(scale => ({ idiom: 'iphone', points, scale }))),
  { idiom: 'ios-marketing', points: 1024, scale: 1 },
];

const save = async (path: string, picture: Sharp): Promise<void> => {
  await mkdir(dirname(path), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(path);
};

const saveIosSet = async (
  name: string,
  entries: { picture: Sharp; filename: string; idiom: string; scale: string; size?: string }[],
): Promise<void> => {
  for (const { filename, picture } of entries) await save(`${IOS}/${name}/${filename}`, picture);
  const contents = {
    images: entries.map(({ picture, ...image }) => image),
    info: { author: 'xcode', version: 1 },
  };
  await writeFile(`${IOS}/${name}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
};

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const [mipmap, drawable] = [`${ANDROID}/mipmap-${density}`, `${ANDROID}/drawable-${density}`];
  await save(`${mipmap}/ic_launcher.png`, drawLogo(48 * scale, 44 / 48));
  // A launcher shows the middle 72 dp of an adaptive icon's 108.
  await save(`${mipmap}/ic_launcher_foreground.png`, drawTruck(108 * scale, 68 / 108));
  await save(`${mipmap}/ic_launcher_monochrome.png`, drawStencil(108 * scale, 68 / 108));
  await save(`${drawable}/ic_notification.png`, drawStencil(24 * scale, 32 / 24));
  await save(`${drawable}/launch_logo.png`, drawLogo(288 * scale, LAUNCH_LOGO / 288));
}

await saveIosSet(
  'AppIcon.appiconset',
  IOS_ICONS.map(({ idiom, points, scale }) => ({
    // iOS rounds the corners itself, and the App Store refuses transparency.
    picture: drawTruck(points * scale).flatten({ background: palette.action }),
    filename: `icon-${points}@${scale}x.png`,
    idiom,
    scale: `${scale}x`,
    size: `${points}x${points}`,
  })),
);

await saveIosSet(
  'LaunchLogo.imageset',
  [1, 2, 3].map(scale => ({
    picture: drawLogo(LAUNCH_LOGO * scale),
    filename: `logo@${scale}x.png`,
    idiom: 'universal',
    scale: `${scale}x`,
  })),
);

await save('assets/brand/logo.png', drawLogo(LAUNCH_LOGO * 3));
