const saving = {
  verb: 'Saving',
  icon: 'progress-download',
  look: 'raised',
  underway: true,
} as const;

/** How the progress chip (`verb`) and the segment row (`name`) show each status. */
export const SEGMENT_STATUSES = {
  pending: { ...saving, name: 'Pending' },
  running: { ...saving, name: 'Saving' },
  complete: {
    name: 'Complete',
    verb: 'Saved',
    icon: 'check-circle-outline',
    look: 'raised',
    underway: false,
  },
  partial: {
    name: 'Partial',
    verb: 'Partly saved',
    icon: 'circle-half-full',
    look: 'warning',
    underway: false,
  },
  failed: {
    name: 'Failed',
    verb: "Couldn't save",
    icon: 'close-circle-outline',
    look: 'error',
    underway: false,
  },
} as const;
