import type { ReactElement } from "react";
import type { DeliveryRequest } from "@shared/contract/views";
import type { End } from "@shared/rules/distance";
import { formatPhone } from "@shared/rules/phone";
import { DetailTable } from "@/components";
import { Photo } from "@/components/Photo";
import { capitalize, joinParts } from "@/domain/format";
import { SIZE_WORDS } from "@/domain/status";
import { useFormat } from "@/hooks/useFormat";

/** Everything that was posted, as far as the reader may see it. */
export function RequestFacts({ request }: { request: DeliveryRequest }): ReactElement {
  const format = useFormat();
  const { weight_kg, budget } = request;
  const when = (moment: string): string => capitalize(format.dayTime(moment));
  const address = (end: End): string =>
    joinParts(
      [request[`${end}_address`], request[`${end}_precision`] === "city" && "The pin is approximate"],
      "\n",
    );
  return (
    <>
      <DetailTable
        rows={[
          { label: "Pickup", value: address("pickup") },
          { label: "Drop-off", value: address("dropoff") },
          {
            label: "Recipient",
            value: joinParts([request.recipient_name, formatPhone(request.recipient_phone)], "\n"),
          },
          { label: "Parcel", value: request.description },
          {
            label: "Size",
            value: SIZE_WORDS[request.size].label + (weight_kg ? `, ${weight_kg.toLocaleString()} kg` : ""),
          },
          { label: "Pickup from", value: when(request.pickup_from) },
          { label: "Deliver by", value: when(request.deliver_by) },
          { label: "Budget", value: budget ? format.money(budget, request.currency) : null },
        ]}
      />
      <Photo label="Photo of the parcel" path={request.photo_path} />
    </>
  );
}
