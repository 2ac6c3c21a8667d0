import { useMemo } from "react";
import { MINUTE } from "@shared/rules/time";
import { useProfile } from "@/contexts/SessionContext";
import { formatDay, formatDistance, formatDuration, formatMoney, formatTime } from "@/domain/format";
import { useNow } from "./useNow";

export interface Format {
  money: typeof formatMoney;
  distance: typeof formatDistance;
  duration: typeof formatDuration;
  /** "16:00" */
  time: (moment: string | number) => string;
  /** "today", "Thu", "Tue 5 Jan" */
  day: (moment: string | number) => string;
  /** "today 16:00" */
  dayTime: (moment: string | number) => string;
  /** "16:00" today, and otherwise with its day. */
  when: (moment: string | number) => string;
}

/** Formats in the profile's time zone. */
export function useFormat(): Format {
  const zone = useProfile().time_zone;
  // Midnight falls on a quarter hour in every zone.
  const now = useNow(15 * MINUTE);
  return useMemo(() => {
    const time: Format["time"] = (moment) => formatTime(moment, zone);
    const day: Format["day"] = (moment) => formatDay(moment, zone, now);
    const dayTime: Format["dayTime"] = (moment) => `${day(moment)} ${time(moment)}`;
    const when: Format["when"] = (moment) => (day(moment) === "today" ? time(moment) : dayTime(moment));
    return {
      money: formatMoney,
      distance: formatDistance,
      duration: formatDuration,
      time,
      day,
      dayTime,
      when,
    };
  }, [zone, now]);
}
