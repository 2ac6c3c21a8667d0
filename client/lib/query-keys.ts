/** Every query's key starts with one of these, which is how writes and socket events find it. */
export const keys = {
  /** Everything about one request: its detail, bids, log and position. */
  request: (id: string) => ["request", id] as const,
  detail: (id: string) => ["request", id, "detail"] as const,
  everyRequest: ["request"] as const,
  /** Every list and figure. */
  lists: ["lists"] as const,
  activeRequests: ["lists", "active"] as const,
  addressBook: ["address book"] as const,
  alerts: ["alerts"] as const,
  profile: ["profile"] as const,
};
