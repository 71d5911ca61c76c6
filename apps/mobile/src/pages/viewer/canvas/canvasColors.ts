/** Marks drawn over the fabric. They are the same in both themes, as the fabric is. */
export const CANVAS_COLORS = {
  hoop: { fits: '#1E9E55', exceeds: '#F0382E', unconfirmed: '#E08E00' },
  halo: 'rgba(255, 255, 255, 0.85)',
  marker: '#E0157A',
  needle: '#35418F',
  jumpOnLightFabric: '#1F1B16',
  jumpOnDarkFabric: '#FFFFFF',
} as const;
