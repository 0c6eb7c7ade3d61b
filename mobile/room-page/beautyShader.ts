/**
 * A bilateral filter in SkSL. A neighbour's weight falls with its difference in colour, so
 * blemishes are averaged away while edges stay sharp. Only skin tones are changed.
 */
export const BEAUTY_SHADER = `
uniform shader frame;
uniform float strength;
uniform float radius;

const int SAMPLE_COUNT = 12;
const float GOLDEN_ANGLE = 2.39996;
const float COLOR_SIGMA = 0.09;

// Skin of any lightness lies in one small region of the Cb-Cr plane.
float getSkinWeight(float3 color) {
  float2 chroma = float2(
    dot(color, float3(-0.169, -0.331, 0.5)),
    dot(color, float3(0.5, -0.419, -0.081)));
  return 1.0 - smoothstep(0.07, 0.11, distance(chroma, float2(-0.08, 0.1)));
}

half4 main(float2 position) {
  float3 center = frame.eval(position).rgb;
  float3 colorSum = center;
  float weightSum = 1.0;
  for (int index = 0; index < SAMPLE_COUNT; index++) {
    float angle = float(index) * GOLDEN_ANGLE;
    float offset = radius * sqrt(float(index + 1) / float(SAMPLE_COUNT));
    float3 neighbor = frame.eval(position + offset * float2(cos(angle), sin(angle))).rgb;
    float3 difference = (neighbor - center) / COLOR_SIGMA;
    float weight = exp(-dot(difference, difference) / 6.0);
    colorSum += neighbor * weight;
    weightSum += weight;
  }
  float3 brightened = pow(colorSum / weightSum, float3(0.88));
  return half4(mix(center, brightened, strength * getSkinWeight(center)), 1.0);
}
`;
