import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import type { DeliveryRequest } from "@shared/contract/views";
import { Button, QueryView, Sheet, Text } from "@/components";
import { RequestCard } from "@/components/request/RequestCard";
import { joinParts } from "@/domain/format";
import { api } from "@/lib/api";
import { keys } from "@/lib/query-keys";

const LAST_TEN = { order: "newest", limit: 10 } as const;

interface Props {
  onChoose: (request: DeliveryRequest) => void;
}

function LastRequests({ onChoose }: Props): ReactElement {
  const query = useQuery({
    queryKey: [...keys.lists, "last ten"],
    queryFn: ({ signal }) => api(routes.listRequests, { query: LAST_TEN, signal }),
  });
  return (
    <QueryView query={query} inline>
      {({ items }) =>
        items.map((request) => (
          <RequestCard key={request.id} request={request} onPress={() => onChoose(request)}>
            <Text variant="small" color="muted" numberOfLines={1}>
              {joinParts([request.recipient_name, request.dropoff_address])}
            </Text>
          </RequestCard>
        ))
      }
    </QueryView>
  );
}

/** A button that lists the last ten requests to start from. */
export function EarlierRequests({ onChoose }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        title="Start from an earlier request"
        icon="rotate-ccw"
        variant="dashed"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Your last requests" onClose={() => setOpen(false)}>
        <LastRequests
          onChoose={(request) => {
            setOpen(false);
            onChoose(request);
          }}
        />
      </Sheet>
    </>
  );
}
