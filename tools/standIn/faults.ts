export const FAULTS = [
  'healthy',
  // Error statuses.
  ...(['badLocation', 'badKey', 'busy', 'quota', 'minutely', 'serverError'] as const),
  // Status 200.
  ...(['loginPage', 'cutOff', 'noDays', 'oversized', 'nullFields', 'nullTemperatures'] as const),
  ...(['specFields', 'streamError', 'wrongLength', 'onePlaceBad'] as const),
  // No reply at all, closed before it, closed halfway through it, never ending.
  ...(['hang', 'drop', 'dropMidBody', 'endless'] as const),
] as const;

export type Fault = (typeof FAULTS)[number];
