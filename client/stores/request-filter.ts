import { create } from "zustand";
import type { Group } from "@/domain/request-groups";
import { onSignOut } from "./session";

interface RequestFilter {
  search: string;
  group: Group | null;
}

const NONE: RequestFilter = { search: "", group: null };

/** What the Vendor's Requests list is narrowed to. */
export const useRequestFilter = create<RequestFilter>(() => NONE);

/** After a post, or an old search would hide the new request. */
export function showAllRequests(): void {
  useRequestFilter.setState(NONE);
}

onSignOut(showAllRequests);
