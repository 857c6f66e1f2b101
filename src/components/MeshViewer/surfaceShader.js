import { DIFFUSE_BIAS, PART_STRIDE } from '../../domain/mesh/buildFrame';

/** SkSL that turns the lighting coordinates of `buildFrame` and a `createPalette` image to colour. */
export const SURFACE_SHADER_SOURCE = `
uniform shader palette;

half4 main(float2 lighting) {
  float partIndex = floor(lighting.x / ${PART_STRIDE}.0);
  float diffuse = max(lighting.x - partIndex * ${PART_STRIDE}.0 - ${DIFFUSE_BIAS}.0, 0.0);
  float specularCosine = clamp(lighting.y, 0.001, 1.0);
  float3 color = palette.eval(float2(partIndex + 0.5, 0.5)).rgb;
  float3 finish = palette.eval(float2(partIndex + 0.5, 1.5)).rgb;
  float gloss = finish.r;
  float metalness = finish.g;
  float opacity = finish.b;

  float3 albedo = color * color;
  float exposure = smoothstep(0.0, 0.9, diffuse);
  float sheen = pow(specularCosine, 8.0) * 0.5 * gloss * exposure;
  float highlight = pow(specularCosine, 40.0) * 0.11 * gloss * gloss * (0.15 + exposure);
  float rim = pow(1.0 - specularCosine, 3.0) * (0.3 + smoothstep(0.0, 0.25, diffuse));
  float3 dielectric =
      albedo * (diffuse * (0.55 + 0.55 * diffuse) + sheen) + sheen * 0.02 + highlight + rim * (0.12 * albedo + float3(0.009, 0.01, 0.012));

  float reflection = 0.6 + 0.4 * cos((1.0 - specularCosine) * 6.5);
  float3 metal = albedo * reflection * (0.25 + diffuse);

  return half4(sqrt(min(mix(dielectric, metal, metalness), 1.0)) * opacity, opacity);
}`;
