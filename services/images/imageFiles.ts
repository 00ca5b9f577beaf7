import { v5 as createNameBasedUuid } from 'uuid';

export type ImageSize = 'display' | 'thumbnail';

/** `original` is a file as it was picked, or as a third party served it. */
export type ImageVariant = ImageSize | 'original';

export interface ImageReference {
  imageId: string;
  /** Null if our API stores the image. */
  thirdPartyUrl: string | null;
}

const API_IMAGE_URL = /^\/images\/([0-9a-f-]{36})$/;
const THIRD_PARTY_URL = /^https?:\/\//i;

export function formatImageUrl(imageId: string): string {
  return `/images/${imageId}`;
}

/** Returns null if `imageUrl` is neither `/images/<id>` nor an http(s) URL. */
export function parseImageUrl(imageUrl: string): ImageReference | null {
  if (THIRD_PARTY_URL.test(imageUrl)) {
    const imageId = createNameBasedUuid(imageUrl, createNameBasedUuid.URL);
    return { imageId, thirdPartyUrl: imageUrl };
  }
  const imageId = API_IMAGE_URL.exec(imageUrl)?.[1];
  return imageId ? { imageId, thirdPartyUrl: null } : null;
}

/** Decoders detect the format from the content, but iOS appends `.png` to a bare name. */
export function formatFileName(imageId: string, variant: ImageVariant): string {
  return `${imageId}.${variant}.jpg`;
}

export function getImageIdOfFile(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}
