import { useQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { routes } from "@shared/contract";
import type { OfferedBid } from "@shared/contract/bids";
import { LIMITS } from "@shared/rules/limits";
import { Card, Notice, QueryView, Row, Sheet, Text } from "@/components";
import { Stars } from "@/components/metrics/Stars";
import { capitalize, plural } from "@/domain/format";
import { useFormat } from "@/hooks/useFormat";
import { api } from "@/lib/api";
import { keys } from "@/lib/query-keys";

interface Props {
  bid: OfferedBid;
  /** The bid's own row. */
  children: ReactNode;
  onClose: () => void;
}

/** A bidder's standing, and what Vendors last said of them. */
export function BidderSheet({ bid, children, onClose }: Props): ReactElement {
  const format = useFormat();
  const { business_name, rating_avg, rating_count, at_capacity } = bid.operator;
  const comments = useQuery({
    queryKey: [...keys.request(bid.request_id), "comments", bid.id],
    queryFn: ({ signal }) => api(routes.listBidderComments, { params: { id: bid.id }, signal }),
  });
  return (
    <Sheet title={business_name} onClose={onClose}>
      {children}
      {at_capacity && bid.status === "pending" && (
        <Notice tone="warning">
          {`They have ${LIMITS.activeJobs} jobs under way. You can accept this bid once one of them ends.`}
        </Notice>
      )}
      <Text variant="label" role="heading">
        {rating_avg
          ? `Rated ${rating_avg.toFixed(1)} of 5, from ${plural(rating_count, "rating")}`
          : "Not rated yet"}
      </Text>
      <QueryView query={comments} inline>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="small" color="muted">
              No Vendor has left a comment yet.
            </Text>
          ) : (
            items.map(({ id, stars, comment, created_at }) => (
              <Card key={id}>
                <Row between>
                  <Stars value={stars} />
                  <Text variant="caption" color="muted">
                    {capitalize(format.day(created_at))}
                  </Text>
                </Row>
                <Text variant="small">{comment}</Text>
              </Card>
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}
