/** Renders the app icons and splash logos of both native projects from mascot.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const MASCOT_PATH = path.join(import.meta.dirname, 'mascot.svg');
const ANDROID_RESOURCES = path.join(import.meta.dirname, '../android/app/src/main/res');
const IOS_ASSETS = path.join(import.meta.dirname, '../ios/Pochikana/Images.xcassets');

// Equal to ic_launcher_background in Android's colors.xml.
const ICON_BACKGROUND = '#12804F';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

/** Sizes in pixels at scale 1. The mascot, and the disc behind it, are centred on a square canvas. */
interface Layout {
  canvasSize: number;
  mascotSize: number;
  discSize?: number;
}

const IOS_ICON: Layout = { canvasSize: 1024, mascotSize: 860 };
const IOS_SPLASH: Layout = { canvasSize: 144, mascotSize: 116, discSize: 144 };
// Android may crop an adaptive icon to a 66 dp circle, and crops a splash logo to a 192 dp one.
const ANDROID_ADAPTIVE_ICON: Layout = { canvasSize: 108, mascotSize: 58 };
const ANDROID_SPLASH: Layout = { ...IOS_SPLASH, canvasSize: 288 };
const ANDROID_LEGACY_ICON: Layout = { canvasSize: 48, mascotSize: 36, discSize: 44 };

async function renderMascot(layout: Layout, scale = 1): Promise<Sharp> {
  const { canvasSize, mascotSize, discSize = 0 } = layout;
  const canvasSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize * scale}" height="${canvasSize * scale}">
      <circle cx="50%" cy="50%" r="${(discSize * scale) / 2}" fill="${ICON_BACKGROUND}" />
    </svg>`;
  const mascot = await sharp(MASCOT_PATH)
    .resize(mascotSize * scale)
    .toBuffer();
  const composite = sharp(Buffer.from(canvasSvg)).composite([{ input: mascot }]);
  // sharp composites last, so later operations need a new pipeline.
  return sharp(await composite.toBuffer());
}

function fillBackground(image: Sharp, background: string): Sharp {
  return image.clone().flatten({ background });
}

/** Themed icons use only the alpha channel, so the dark eyes, nose and mouth become holes. */
async function createSilhouette(image: Sharp): Promise<Sharp> {
  // A steep contrast curve keeps the anti-aliased edges that a threshold would lose.
  const mask = await fillBackground(image, 'black')
    .greyscale()
    .linear(2.5, -100)
    .toColourspace('b-w')
    .toBuffer();
  return sharp(mask).joinChannel(mask).toColourspace('b-w');
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeIosImages(): Promise<void> {
  const icon = await renderMascot(IOS_ICON);
  const iconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  // The App Store rejects a primary icon with an alpha channel. iOS draws the dark one's background.
  await writePng(`${iconSet}/light.png`, fillBackground(icon, ICON_BACKGROUND));
  await writePng(`${iconSet}/dark.png`, icon);
  await writePng(`${iconSet}/tinted.png`, fillBackground(icon, 'black').greyscale());

  for (const scale of IOS_SCALES) {
    const logo = await renderMascot(IOS_SPLASH, scale);
    await writePng(`${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`, logo);
  }
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const legacyIcon = await renderMascot(ANDROID_LEGACY_ICON, scale);
    const foreground = await renderMascot(ANDROID_ADAPTIVE_ICON, scale);
    const logo = await renderMascot(ANDROID_SPLASH, scale);

    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(`${mipmap}/ic_launcher.png`, legacyIcon);
    await writePng(`${mipmap}/ic_launcher_foreground.png`, foreground);
    await writePng(`${mipmap}/ic_launcher_monochrome.png`, await createSilhouette(foreground));
    await writePng(`${ANDROID_RESOURCES}/drawable-${density}/bootsplash_logo.png`, logo);
  }
}

await writeIosImages();
await writeAndroidImages();
