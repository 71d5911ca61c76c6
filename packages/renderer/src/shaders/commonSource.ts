/** SkSL declarations that the thread and fabric shaders share. */
export const COMMON_SOURCE = `
const float PI = 3.14159265;

float computeLuminance(float3 color) {
  return dot(color, float3(0.2126, 0.7152, 0.0722));
}

float computeHash(float2 point) {
  point = fract(point * float2(0.3719, 0.2843));
  point += dot(point, point.yx + 23.71);
  return fract(point.x * point.y * 7.13);
}

// Value noise in -0.5..0.5.
float computeNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, fract(point));
  float top = mix(computeHash(cell), computeHash(cell + float2(1, 0)), weight.x);
  float bottom = mix(computeHash(cell + float2(0, 1)), computeHash(cell + 1.0), weight.x);
  return mix(top, bottom, weight.y) - 0.5;
}
`;
