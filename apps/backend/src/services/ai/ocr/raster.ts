import sharp, { type Sharp } from "sharp";

/** Interleaved 8-bit RGB. `pixels` is shared memory, so workers receive it without a copy. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export const CHANNEL_COUNT = 3;

async function renderRaster(pipeline: Sharp): Promise<Raster> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(new SharedArrayBuffer(data.length));
  pixels.set(data);
  return { pixels, width: info.width, height: info.height };
}

export function decodeRaster(encodedImage: Buffer): Promise<Raster> {
  return renderRaster(sharp(encodedImage).flatten({ background: "white" }).toColourspace("srgb"));
}

function openRaster({ pixels, width, height }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export function resizeRaster(raster: Raster, width: number, height: number): Promise<Raster> {
  return renderRaster(openRaster(raster).resize(width, height, { fit: "fill" }));
}

export function rotateRaster(raster: Raster, clockwiseDegrees: number): Promise<Raster> {
  return renderRaster(openRaster(raster).rotate(clockwiseDegrees));
}

function clampCoordinate(value: number, max: number): number {
  return Math.min(Math.max(value, 0), max);
}

/**
 * Returns the input of the PP-OCR models: planar BGR scaled to [-1, 1]. Each output pixel is the
 * bilinear sample of `raster` at `getSourcePoint(column, row)`.
 */
export function sampleModelInput(
  raster: Raster,
  width: number,
  height: number,
  getSourcePoint: (column: number, row: number) => Point,
): Float32Array {
  const { pixels } = raster;
  const planeSize = width * height;
  const input = new Float32Array(CHANNEL_COUNT * planeSize);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const point = getSourcePoint(column, row);
      const sourceX = clampCoordinate(point.x, raster.width - 1);
      const sourceY = clampCoordinate(point.y, raster.height - 1);
      const rightWeight = sourceX % 1;
      const bottomWeight = sourceY % 1;
      const topOffset = (Math.floor(sourceY) * raster.width + Math.floor(sourceX)) * CHANNEL_COUNT;
      const bottomOffset = topOffset + raster.width * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const top =
          (pixels[topOffset + channel] ?? 0) * (1 - rightWeight) +
          (pixels[topOffset + CHANNEL_COUNT + channel] ?? 0) * rightWeight;
        const bottom =
          (pixels[bottomOffset + channel] ?? 0) * (1 - rightWeight) +
          (pixels[bottomOffset + CHANNEL_COUNT + channel] ?? 0) * rightWeight;
        const value = top * (1 - bottomWeight) + bottom * bottomWeight;
        input[(CHANNEL_COUNT - 1 - channel) * planeSize + row * width + column] = value / 127.5 - 1;
      }
    }
  }
  return input;
}
