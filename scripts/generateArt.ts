/** Renders the bitmaps that derive from the SVG art: app icons, the splash image and the small and grey avatars. */
import { mkdir } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

import { AVATAR_BITMAP_PIXELS, CREATURES } from '../src/constants/avatars';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const APP_ICON_PATH = 'assets/brand/app-icon.svg';
const LOGO_PATH = 'assets/brand/logo.svg';

function renderSvg(path: string, size: number): Sharp {
  return sharp(path, { density: 600 }).resize(size, size);
}

/** Android masks an adaptive icon to its central two thirds. */
function renderAdaptiveIcon(): Sharp {
  const margin = 232;
  return renderSvg(LOGO_PATH, 1024 - 2 * margin).extend({
    top: margin,
    right: margin,
    bottom: margin,
    left: margin,
    background: TRANSPARENT,
  });
}

/** Android draws a notification's icon from its alpha channel, and expects it to be white. */
function renderNotificationIcon(): Sharp {
  return renderSvg(LOGO_PATH, 96).linear([0, 0, 0], [255, 255, 255]);
}

async function generateArt(): Promise<void> {
  await mkdir('assets/icons', { recursive: true });
  await renderSvg(APP_ICON_PATH, 1024).removeAlpha().toFile('assets/icons/app-icon.png');
  await renderAdaptiveIcon().toFile('assets/icons/adaptive-icon.png');
  await renderSvg(LOGO_PATH, 512).toFile('assets/icons/splash.png');
  await renderNotificationIcon().toFile('assets/icons/notification.png');
  await renderSvg(LOGO_PATH, 96).toFile('assets/icons/favicon.png');
  await renderSvg(APP_ICON_PATH, 512).toFile('public/icon-512.png');

  await mkdir('assets/avatars/small', { recursive: true });
  await mkdir('assets/avatars/grey', { recursive: true });
  for (const creature of CREATURES) {
    const image = renderSvg(`assets/avatars/${creature}.svg`, AVATAR_BITMAP_PIXELS).png({ palette: true });
    await image.toFile(`assets/avatars/small/${creature}.png`);
    // iOS has no greyscale filter for views.
    await image.greyscale().toFile(`assets/avatars/grey/${creature}.png`);
  }
}

void generateArt();
