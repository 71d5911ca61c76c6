export const JUMP_QUAD_HALF_WIDTH_PT = 2;

/**
 * Shades one jump quad as a dashed line. The texture coordinate is in points: x along the jump and
 * y across it. A halo of the opposite color keeps the line visible over thread.
 */
export const JUMP_SOURCE = `
uniform float3 lineColor; // sRGB, 0..1
uniform float pixelsPerPoint;

const float DASH_PERIOD_PT = 8.0;
const float DASH_LENGTH_PT = 4.0;
const float LINE_HALF_WIDTH_PT = 0.55;
const float HALO_WIDTH_PT = 0.6;
const float HALO_OPACITY = 0.6;

float computeCoverage(float edgeDistancePt) {
  return saturate(0.5 - edgeDistancePt * pixelsPerPoint);
}

half4 main(float2 position) {
  float along = abs(mod(position.x, DASH_PERIOD_PT) - 0.5 * DASH_PERIOD_PT) - 0.5 * DASH_LENGTH_PT;
  float edgeDistance = length(float2(max(along, 0.0), position.y)) - LINE_HALF_WIDTH_PT;
  float line = computeCoverage(edgeDistance);
  float halo = (1.0 - line) * HALO_OPACITY * computeCoverage(edgeDistance - HALO_WIDTH_PT);
  return half4(lineColor * line + (1.0 - lineColor) * halo, line + halo);
}
`;
