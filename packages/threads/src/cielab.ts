import { convertHexToRgb } from '@tambour/pattern';

/** CIELAB coordinates under the D65 illuminant. */
export type Lab = readonly [lightness: number, a: number, b: number];

const D65_WHITE_X = 0.95047;
const D65_WHITE_Z = 1.08883;
const CIE_EPSILON = 216 / 24389;
const CIE_KAPPA = 24389 / 27;

/** Converts an sRGB color, given as `#RRGGBB`, to CIELAB. */
export function convertHexToLab(hex: string): Lab {
  const rgb = convertHexToRgb(hex);
  const red = linearizeChannel(rgb[0]);
  const green = linearizeChannel(rgb[1]);
  const blue = linearizeChannel(rgb[2]);
  const x = 0.4124564 * red + 0.3575761 * green + 0.1804375 * blue;
  const y = 0.2126729 * red + 0.7151522 * green + 0.072175 * blue;
  const z = 0.0193339 * red + 0.119192 * green + 0.9503041 * blue;
  const compressedX = compressTristimulus(x / D65_WHITE_X);
  const compressedY = compressTristimulus(y);
  const compressedZ = compressTristimulus(z / D65_WHITE_Z);
  return [
    116 * compressedY - 16,
    500 * (compressedX - compressedY),
    200 * (compressedY - compressedZ),
  ];
}

/** The CIE76 color difference: Euclidean distance in CIELAB. */
export function computeDeltaE(labA: Lab, labB: Lab): number {
  const deltaLightness = labA[0] - labB[0];
  const deltaA = labA[1] - labB[1];
  const deltaB = labA[2] - labB[2];
  return Math.sqrt(deltaLightness * deltaLightness + deltaA * deltaA + deltaB * deltaB);
}

/** Inverts the sRGB transfer function: 0 to 255 becomes linear light from 0 to 1. */
function linearizeChannel(channel: number): number {
  const encoded = channel / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

function compressTristimulus(ratio: number): number {
  return ratio > CIE_EPSILON ? Math.cbrt(ratio) : (CIE_KAPPA * ratio + 16) / 116;
}
