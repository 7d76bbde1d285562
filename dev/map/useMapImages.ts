import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';

interface MapImage {
  name: string;
  element: HTMLImageElement;
  pixelRatio: number;
}

async function loadImage([name, assetId]: [string, number]): Promise<MapImage> {
  const asset = Asset.fromModule(assetId);
  const element = new Image();
  element.src = asset.uri;
  await element.decode();
  return { name, element, pixelRatio: element.width / (asset.width ?? element.width) };
}

/** Loads the images first, because maplibre-gl warns when a map is removed while one is pending. */
export function useMapImages(assetIdsByName: Record<string, number>): MapImage[] | null {
  const [images, setImages] = useState<MapImage[] | null>(null);
  useEffect(() => {
    void Promise.all(Object.entries(assetIdsByName).map(loadImage)).then(setImages);
  }, [assetIdsByName]);
  return images;
}
