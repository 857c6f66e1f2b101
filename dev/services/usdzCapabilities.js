/** An iPhone with LiDAR, one without, the iOS simulator and Android. */
export const USDZ_CAPABILITIES = {
  full: { hasViewer: true, hasAr: true, hasDepthOcclusion: true, hasCapture: true },
  ar: { hasViewer: true, hasAr: true, hasDepthOcclusion: false, hasCapture: false },
  viewer: { hasViewer: true, hasAr: false, hasDepthOcclusion: false, hasCapture: false },
  none: { hasViewer: false, hasAr: false, hasDepthOcclusion: false, hasCapture: false },
};
