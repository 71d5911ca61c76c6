import { COMMON_SOURCE } from './commonSource';

/** Shades woven fabric at a position in mm. The mean color stays at `fabricColor`. */
export const FABRIC_SOURCE = `
uniform float3 fabricColor; // sRGB, 0..1
uniform float pixelsPerMm;  // of the target surface
uniform float isTwill;      // 0: plain weave, 1: 3/1 twill
${COMMON_SOURCE}
const float2 PLAIN_PITCH_MM = float2(0.42, 0.42);
const float2 TWILL_PITCH_MM = float2(0.28, 0.36);
const float TWILL_CONTRAST = 1.9;
const float3 UNDYED_WEFT_COLOR = float3(0.84, 0.87, 0.90);
// Black and white need headroom to keep their texture.
const float MIN_BASE_CHANNEL = 0.055;
const float MAX_BASE_CHANNEL = 0.975;

struct Weave {
  float isWarp; // 1 where the warp lies on top
  float height;
  float lighting;
};

float2 getPitchMm() { return mix(PLAIN_PITCH_MM, TWILL_PITCH_MM, isTwill); }
float getPixelsPerYarn() { return pixelsPerMm * getPitchMm().x; }

// Each feature fades in as it becomes larger than a pixel.
float getSlubDetail() { return smoothstep(0.7, 2.2, getPixelsPerYarn()); }
float getWeaveDetail() { return smoothstep(1.6, 4.5, getPixelsPerYarn() * mix(1.0, 1.9, isTwill)); }
float getProfileDetail() { return smoothstep(3.0, 6.5, getPixelsPerYarn()); }
float getFiberDetail() { return smoothstep(7.0, 26.0, getPixelsPerYarn()); }

// Position in yarns, bent by up to a quarter of a yarn.
float2 computeGridPosition(float2 position) {
  float2 grid = position / getPitchMm();
  return grid + 0.5 * float2(
      computeNoise(grid * float2(0.31, 0.13)), computeNoise(grid * float2(0.13, 0.31) + 41.0));
}

// Thickness variation of the warp yarn in x and of the weft yarn in y.
float2 computeSlubs(float2 grid) {
  float2 yarn = mix(grid, floor(grid), getProfileDetail());
  return float2(computeNoise(float2(yarn.x, grid.y * 0.09)),
      computeNoise(float2(grid.x * 0.09, yarn.y) + 73.0));
}

// across is -0.5..0.5 over the yarn's width, and along is -1..1 over its float.
float computeYarnHeight(float across, float along, float slub) {
  float section = across / ((0.48 + 0.14 * slub) * (1.06 - 0.42 * along * along));
  return sqrt(max(1.0 - section * section, 0.0)) * (1.0 - 0.80 * along * along);
}

float wrapAroundZero(float value, float period) {
  return mod(value + 0.5 * period, period) - 0.5 * period;
}

Weave computeWeave(float2 grid, float2 slubs) {
  float2 cell = floor(grid);
  float2 local = fract(grid) - 0.5;
  float period = mix(2.0, 4.0, isTwill);
  float warpAlong = wrapAroundZero(grid.y + cell.x - 0.5 * (period - 1.0), period) / (0.5 * period);
  float weftAlong = clamp(wrapAroundZero(grid.x + cell.y + 0.5, period), -1.0, 1.0);
  float warp = computeYarnHeight(local.x, warpAlong, slubs.x);
  float weft = computeYarnHeight(local.y, weftAlong, slubs.y) * mix(1.0, 0.72, isTwill);
  float edgeWidth = 0.02 + 1.2 / getPixelsPerYarn();
  float isWarp = smoothstep(-edgeWidth, edgeWidth, warp - weft);
  float height = max(warp, weft);
  float slope = mix(0.2 * weftAlong + local.y, 0.7 * local.x + 0.6 * warpAlong, isWarp);
  return Weave(isWarp, height, -slope * height);
}

float computeFiberNoise(float2 grid, float isWarp) {
  float noise = 0.0;
  if (getFiberDetail() > 0.0) {
    float2 yarn = mix(grid.yx, grid, step(0.5, isWarp));
    float2 point = float2((yarn.x + 0.28 * yarn.y) * 8.0, yarn.y * 1.4);
    float fineDetail = 0.6 * smoothstep(40.0, 110.0, getPixelsPerYarn());
    noise = computeNoise(point) + fineDetail * computeNoise(point * 2.6 + 9.0);
  }
  return getFiberDetail() * noise;
}

// Below about 5 px per yarn the yarn profile aliases, so only its fundamental frequency is drawn.
float computeFundamental(float2 grid) {
  return mix(0.6 * sin(PI * grid.x) * sin(PI * grid.y), cos(0.5 * PI * (grid.x + grid.y)), isTwill);
}

float computeBrightnessVariation(float2 grid, float2 slubs, Weave weave, float grain) {
  float profile = 0.17 * (weave.height - 0.66) + 0.09 * weave.lighting;
  float relief = mix(0.022 * computeFundamental(grid), profile, getProfileDetail()) + 0.035 * grain;
  float topSlub = mix(slubs.y, slubs.x, weave.isWarp);
  float slub = mix(0.5 * (slubs.x + slubs.y), topSlub, getProfileDetail());
  return getWeaveDetail() * relief + 0.045 * getSlubDetail() * slub +
      0.085 * computeFiberNoise(grid, weave.isWarp);
}

// Denim shows undyed weft between the warp floats, and uneven dye along the warp.
float computeUndyedFraction(float2 grid, float2 slubs, Weave weave, float grain) {
  float weftProfile = (1.0 - weave.isWarp) * weave.height * weave.height * 1.4 - 0.13;
  float exposure = mix(0.20 * computeFundamental(grid), weftProfile, getProfileDetail());
  return getWeaveDetail() * (0.36 + 0.30 * slubs.y + 0.45 * grain) * exposure +
      0.06 * getSlubDetail() * slubs.x;
}

half4 main(float2 position) {
  float2 grid = computeGridPosition(position);
  float2 slubs = computeSlubs(grid);
  Weave weave = computeWeave(grid, slubs);
  float grain = computeNoise(grid * 1.1 + 5.0);
  float mottle = 0.010 * computeNoise(position * 0.11) * smoothstep(0.3, 1.0, pixelsPerMm);
  float variation = (computeBrightnessVariation(grid, slubs, weave, grain) + mottle) *
      mix(1.0, TWILL_CONTRAST, isTwill);
  float3 base = clamp(fabricColor, MIN_BASE_CHANNEL, MAX_BASE_CHANNEL);
  float3 color = base + variation * (base * 0.62 + 0.30 * (1.0 - computeLuminance(fabricColor)));
  color += isTwill * computeUndyedFraction(grid, slubs, weave, grain) * (UNDYED_WEFT_COLOR - base);
  return half4(saturate(color), 1.0);
}
`;
