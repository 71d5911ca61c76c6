import { COMMON_SOURCE } from './commonSource';

/**
 * Layout of a stitch quad. A runtime shader receives only a texture coordinate, so the stitch is
 * packed into it: x holds the length in steps, y holds the angle step and a random variant. Each
 * packed value owns a cell 2 units wide, and the quad spans 0.5 to 1.5 of that cell.
 */
export const STITCH_QUAD = {
  halfWidthMm: 0.34,
  endPaddingMm: 0.22,
  lengthStepMm: 0.1,
  maxLengthStep: 255,
  angleStepCount: 64,
} as const;

/** Shades one stitch quad as a twisted two-ply thread. Lengths are in mm. */
export const THREAD_SOURCE = `
uniform float3 threadColor; // sRGB, 0..1
uniform float pixelsPerMm;  // of the target surface
${COMMON_SOURCE}
const float QUAD_HALF_WIDTH_MM = ${STITCH_QUAD.halfWidthMm};
const float END_PADDING_MM = ${STITCH_QUAD.endPaddingMm};
const float LENGTH_STEP_MM = ${STITCH_QUAD.lengthStepMm};
const float ANGLE_STEP_COUNT = ${STITCH_QUAD.angleStepCount};
const float THREAD_RADIUS_MM = 0.19;
const float CAP_INSET_MM = 0.09;
const float PLY_PITCH_MM = 0.62;
const float FIBERS_PER_PLY = 13.0;
const float GROOVE_DARKENING = 0.34;
const float MIN_ALBEDO = 0.007;
const float TONE_SHOULDER = 0.8;
const float3 LIGHT_DIRECTION = float3(-0.38, -0.58, 0.72);
const float3 HALF_VECTOR = float3(-0.205, -0.313, 0.927);

struct Stitch {
  float2 position;  // from the stitch center: x along it, y across it
  float halfLength;
  float seed;
  float2x2 toStitchFrame;
};

struct Silhouette {
  float heightFactor; // 0 in a needle hole, 1 where the thread lies on top
  float plyPhase;
  float plyOffset;    // -1..1 across one ply
  float groove;       // 1 between two plies
  float2 section;     // position in the unit cross-section
  float edgeDistance; // negative inside the thread
};

struct Surface {
  float3 normal;
  float3 tangent;
  float height;
  float occlusion;
};

// Plies and fibers fade in as they become larger than a pixel.
float getPlyDetail() { return smoothstep(5.0, 30.0, pixelsPerMm); }
float getFiberDetail() { return smoothstep(25.0, 90.0, pixelsPerMm); }

Stitch unpackStitch(float2 packedCoordinate) {
  float2 cell = floor(packedCoordinate * 0.5);
  float2 quad = packedCoordinate - 2.0 * cell - 1.0;
  float halfLength = 0.5 * LENGTH_STEP_MM * max(cell.x, 1.0);
  float variant = floor(cell.y / ANGLE_STEP_COUNT);
  float angle = (cell.y - ANGLE_STEP_COUNT * variant + 0.5) * (PI / ANGLE_STEP_COUNT);
  float2 axis = float2(cos(angle), sin(angle));
  // The stitch frame is mirrored in y so that the plies form a Z twist.
  float2 position = 2.0 * quad * float2(halfLength + END_PADDING_MM, -QUAD_HALF_WIDTH_MM);
  float seed = fract(variant * 0.618034 + cell.x * 0.137);
  return Stitch(position, halfLength, seed, float2x2(axis.x, axis.y, axis.y, -axis.x));
}

// A capsule that narrows at the needle holes and bulges at each ply.
Silhouette computeSilhouette(Stitch stitch) {
  float endDistance = stitch.halfLength - abs(stitch.position.x);
  float heightFactor = smoothstep(-0.15, min(0.55, stitch.halfLength + 0.1), endDistance);
  float radius = THREAD_RADIUS_MM * mix(0.74, 1.0, heightFactor);
  float across = clamp(stitch.position.y / radius, -1.0, 1.0);
  float plyPhase = stitch.position.x / PLY_PITCH_MM + stitch.seed * 7.0 +
      across * (0.42 + 0.20 * across * across);
  float plyOffset = 2.0 * fract(plyPhase) - 1.0;
  float plyOffsetSquared = plyOffset * plyOffset;
  radius *= 1.0 - 0.09 * getPlyDetail() * (plyOffsetSquared - 0.33);
  float capDistance = max(min(CAP_INSET_MM, stitch.halfLength) - endDistance, 0.0);
  float2 offset = float2(sign(stitch.position.x) * capDistance, stitch.position.y);
  return Silhouette(heightFactor, plyPhase, plyOffset, plyOffsetSquared * plyOffsetSquared,
      offset / max(radius, length(offset)), length(offset) - radius);
}

float computeFiberNoise(float along, float plyPhase) {
  float noise = 0.0;
  if (getFiberDetail() > 0.0) {
    float2 point = float2(plyPhase * FIBERS_PER_PLY, along * 2.2 + floor(plyPhase) * 5.0);
    float fineDetail = 0.9 * smoothstep(90.0, 240.0, pixelsPerMm);
    noise = computeNoise(point) + fineDetail * computeNoise(point * float2(2.7, 1.3) + 17.0);
  }
  return getFiberDetail() * noise;
}

// The arch between the needle holes makes the bright band along a satin column.
float computeArchSlope(Stitch stitch, float heightFactor) {
  float arch = mix(0.20, 0.55, smoothstep(0.4, 2.2, stitch.halfLength));
  float along = clamp(stitch.position.x / stitch.halfLength, -1.0, 1.0);
  return -along * (arch + 0.55 * (1.0 - heightFactor)) + (stitch.seed - 0.5) * 0.10;
}

Surface computeSurface(Stitch stitch, Silhouette silhouette) {
  float plyDetail = getPlyDetail();
  float2 section = silhouette.section;
  float height = sqrt(max(1.0 - dot(section, section), 0.0));
  float slope = computeArchSlope(stitch, silhouette.heightFactor);
  float fiber = computeFiberNoise(stitch.position.x, silhouette.plyPhase);
  float ply = plyDetail * silhouette.plyOffset * (1.0 - silhouette.groove * silhouette.groove);
  float tilt = ply * 0.36 + fiber * 0.55;
  float3 normal =
      float3(section.x - slope * height + tilt * 0.45, section.y * 0.85 + tilt * 0.7, height + 0.2);
  float3 tangent = float3(1.0, -0.16 * height * plyDetail,
      slope + plyDetail * 0.16 * section.y - 0.10 * ply + fiber * 0.30);
  float occlusion = mix(0.42, 1.0, silhouette.heightFactor) * mix(0.52, 1.04, height) *
      (1.0 - GROOVE_DARKENING * plyDetail * (silhouette.groove - 0.2)) * (1.0 + 0.42 * fiber);
  return Surface(normalize(normal), normalize(tangent), height, occlusion);
}

// Overlapping rows expose one side only, so full side lighting would show the row order as bands.
float3 attenuateSideLighting(float3 direction) {
  return normalize(direction * float3(1.0, mix(0.12, 0.6, getFiberDetail()), 1.0));
}

// Returns the broad sheen in x and the narrow glint in y. A fill light 90 degrees from the key
// light gives some of both to stitches that point at the key light.
float2 computeHighlights(Stitch stitch, Surface surface) {
  float3 halfVector = float3(stitch.toStitchFrame * HALF_VECTOR.xy, HALF_VECTOR.z);
  float key = dot(surface.tangent, halfVector);
  float fill = dot(surface.tangent, float3(halfVector.y, -halfVector.x, halfVector.z));
  float facing = saturate(dot(surface.normal, attenuateSideLighting(halfVector)));
  facing *= facing;
  float height = surface.height;
  float sheen = exp(-16.0 * key * key) * facing + 0.26 * exp(-22.0 * fill * fill) * height;
  float glint = exp(-60.0 * key * key) * facing * facing * facing * facing +
      0.35 * exp(-70.0 * fill * fill) * height * height * height * facing;
  return float2(sheen, glint);
}

// Lights the thread in approximately linear space (gamma 2).
float3 computeLinearColor(Stitch stitch, Surface surface, float3 albedo) {
  float3 light = float3(stitch.toStitchFrame * LIGHT_DIRECTION.xy, LIGHT_DIRECTION.z);
  float anisotropy = (light.y * light.y - light.x * light.x) / dot(light.xy, light.xy);
  float diffuse = saturate(dot(surface.normal, attenuateSideLighting(light)) * 0.6 + 0.4);
  float2 highlights = computeHighlights(stitch, surface);
  float shade = (0.20 + 0.76 * diffuse + 0.80 * highlights.x) * (1.0 + 0.17 * anisotropy) *
      surface.occlusion * (0.94 + 0.12 * fract(stitch.seed * 5.0));
  // Multiple scattering lifts the dark side of pale thread and saturates that of any thread.
  float luminance = computeLuminance(albedo);
  float3 shading = pow(float3(shade), 1.15 - 0.60 * albedo * mix(0.6, 1.0, luminance));
  float3 glintColor = 0.06 + 0.20 * luminance + 0.30 * sqrt(albedo);
  return albedo * shading + glintColor * highlights.y * surface.occlusion + 0.008 * highlights.x;
}

float getPeakChannel(float3 color) { return max(color.r, max(color.g, color.b)); }

// Per-channel mapping shifts hue and peak-channel mapping dulls highlights, so use their mean.
float3 applyToneMapping(float3 color) {
  float3 excess = max(color - TONE_SHOULDER, 0.0);
  float3 mapped = min(color, TONE_SHOULDER) + (1.0 - TONE_SHOULDER) * (1.0 - exp(-5.0 * excess));
  return sqrt(0.5 * (mapped + color * getPeakChannel(mapped) / getPeakChannel(color)));
}

// Reaches zero before the quad's boundary.
float computeContactShadow(float edgeDistance, float3 albedo) {
  float falloff = 1.0 - smoothstep(-0.06, 0.135, edgeDistance);
  return falloff * falloff * mix(0.52, 0.72, getFiberDetail()) *
      (1.0 - 0.35 * computeLuminance(albedo));
}

half4 main(float2 packedCoordinate) {
  Stitch stitch = unpackStitch(packedCoordinate);
  Silhouette silhouette = computeSilhouette(stitch);
  Surface surface = computeSurface(stitch, silhouette);
  float3 albedo = max(threadColor * threadColor, MIN_ALBEDO);
  float3 color = applyToneMapping(computeLinearColor(stitch, surface, albedo));
  float coverage = saturate(0.5 - silhouette.edgeDistance * pixelsPerMm);
  float shadow = (1.0 - coverage) * computeContactShadow(silhouette.edgeDistance, albedo);
  return half4(color * coverage + threadColor * albedo * 0.22 * shadow, coverage + shadow);
}
`;
