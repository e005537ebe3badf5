/** Small print stays readable at this size, and the JPEG stays far below the upload limit. */
export const PHOTO = { longestSide: 2_000, quality: 0.75, name: 'photo.jpg', type: 'image/jpeg' };

export function shrunk({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PHOTO.longestSide / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
