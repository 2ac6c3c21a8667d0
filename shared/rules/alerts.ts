/** Alerts about bidding, which the profile's `notify_bids` silences. */
export const BID_ALERTS = ["bid_received", "bid_won", "bid_lost", "closing_soon", "expired"] as const;

/** Alerts about a job, which `notify_jobs` silences. A silenced alert is still stored and listed. */
const JOB_ALERTS = [
  "cancelled",
  "arrived",
  "picked_up",
  "in_transit",
  "delivered",
  "failed",
  "code_locked",
  "code_replaced",
  "pickup_after_cancel",
  "replaced_code_used",
  "note",
  "rated",
] as const;

export const ALERT_KINDS = [...BID_ALERTS, ...JOB_ALERTS] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];
