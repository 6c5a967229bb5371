// Renders the in-app logo and the native icons and launch images from app/assets/images/logo.svg.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PALETTE } from '../app/assets/css/palette.js';

const APP_DIRECTORY = path.join(import.meta.dirname, '../app');
const LOGO_PATH = path.join(APP_DIRECTORY, 'assets/images/logo.svg');
const IOS_ASSETS = 'ios/ScanlineScout/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const BRAND_COLOR = PALETTE.light['accent-fill'];

// `logoScale` is the logo's share of the side. Android scales xxxhdpi images down for other screens,
// and masks adaptive and launch icons to a circle of two thirds of their side.
const IMAGES = [
  { file: 'assets/images/logo.png', sidePx: 192 },
  {
    file: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sidePx: 1024,
    logoScale: 0.72,
    isOpaque: true,
  },
  { file: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@2x.png`, sidePx: 256 },
  { file: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@3x.png`, sidePx: 384 },
  {
    file: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`,
    sidePx: 192,
    logoScale: 0.72,
    isOpaque: true,
  },
  {
    file: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    sidePx: 432,
    logoScale: 0.45,
  },
  { file: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`, sidePx: 1152, logoScale: 0.45 },
  { file: `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`, sidePx: 96 },
];

async function renderImage({ file, sidePx, logoScale = 1, isOpaque = false }) {
  const logo = await sharp(LOGO_PATH)
    .resize(Math.round(sidePx * logoScale))
    .toBuffer();
  const background = isOpaque ? BRAND_COLOR : 'transparent';
  const image = sharp({ create: { width: sidePx, height: sidePx, channels: 4, background } });
  image.composite([{ input: logo }]);
  // The App Store refuses an icon that has an alpha channel.
  if (isOpaque) {
    image.removeAlpha();
  }
  const outputPath = path.join(APP_DIRECTORY, file);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

await Promise.all(IMAGES.map(renderImage));
