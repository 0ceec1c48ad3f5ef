/** How the segment row (`name`) and the progress chip (`verb`) show each status. */
export const SEGMENT_STATUSES = {
  pending: { name: 'Pending', verb: 'Saving', icon: 'progress-download', look: 'raised' },
  running: { name: 'Saving', verb: 'Saving', icon: 'progress-download', look: 'raised' },
  complete: { name: 'Complete', verb: 'Saved', icon: 'check-circle-outline', look: 'raised' },
  partial: { name: 'Partial', verb: 'Partly saved', icon: 'circle-half-full', look: 'warning' },
  failed: { name: 'Failed', verb: "Couldn't save", icon: 'close-circle-outline', look: 'error' },
} as const;
