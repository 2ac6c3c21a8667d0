import type { Party } from "@shared/contract/account";
import type { Rating, RequestDetail } from "@shared/contract/views";
import { useProfile } from "@/contexts/SessionContext";
import { useClock } from "./useClock";

interface RatingState {
  other: Party | null;
  given?: Rating;
  received?: Rating;
  canRate: boolean;
}

/** A request's two ratings, as the signed-in party sees them. */
export function useRating({ vendor, operator, ratings, rating_closes_at }: RequestDetail): RatingState {
  const { id, role } = useProfile();
  const open = useClock((now) => rating_closes_at !== null && now <= Date.parse(rating_closes_at));
  const given = ratings.find(({ rater_id }) => rater_id === id);
  return {
    other: role === "vendor" ? operator : vendor,
    given,
    received: ratings.find(({ ratee_id }) => ratee_id === id),
    canRate: open && !given,
  };
}
