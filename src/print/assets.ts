import Ionicons from '@expo/vector-icons/Ionicons';
import { mapValues } from 'es-toolkit';

import { CREATURE_IMAGES } from '@/constants/creatureImages';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import type { AssetModule, AssetReader } from '@/services/print/types';
import { FONT_SOURCES } from '@/theme/fonts';

export const ICON_FONT_FAMILY = 'ionicons';

const FONTS = { ...FONT_SOURCES, [ICON_FONT_FAMILY]: Ionicons.font[ICON_FONT_FAMILY] };

const IMAGES = {
  ...mapValues(CREATURE_IMAGES, (images) => images.vector),
  logo: ILLUSTRATIONS.logo.source,
  treeline: ILLUSTRATIONS.treeline.source,
};

export type ImageName = keyof typeof IMAGES;

/** A document carries its own assets, because the iOS print renderer cannot load the app's files. */
export interface PrintAssets {
  /** Data URIs by font family. */
  fonts: Record<string, string>;
  /** SVG markup by `ImageName`. */
  images: Record<string, string>;
}

async function readAssets(
  assets: Record<string, AssetModule>,
  readAsset: (asset: AssetModule) => Promise<string>,
): Promise<Record<string, string>> {
  const entries = Object.entries(assets).map(async ([name, asset]) => [name, await readAsset(asset)] as const);
  return Object.fromEntries(await Promise.all(entries));
}

export async function loadPrintAssets({ readAssetDataUri, readAssetText }: AssetReader): Promise<PrintAssets> {
  const [fonts, images] = await Promise.all([readAssets(FONTS, readAssetDataUri), readAssets(IMAGES, readAssetText)]);
  return { fonts, images };
}
