import type { ReactElement } from "react";
import type { Rating, RequestDetail } from "@shared/contract/views";
import { Button, Card, Divider, Row, Stack, Text } from "@/components";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormat } from "@/hooks/useFormat";
import { useRating } from "@/hooks/useRating";
import { Stars } from "./Stars";

function RatingLine({ title, rating }: { title: string; rating?: Rating }): ReactElement {
  return (
    <Stack gap="xs">
      <Row between>
        <Stack grow>
          <Text variant="small" color="muted">
            {title}
          </Text>
        </Stack>
        {rating ? (
          <Stars value={rating.stars} />
        ) : (
          <Text variant="small" color="muted">
            Not rated
          </Text>
        )}
      </Row>
      {rating?.comment ? <Text variant="small">{rating.comment}</Text> : null}
    </Stack>
  );
}

/** Both ratings of a delivery, and the offer to give yours. Draws nothing for any other status. */
export function Ratings({ request }: { request: RequestDetail }): ReactElement | null {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { other, given, received, canRate } = useRating(request);
  if (!other || !request.rating_closes_at) return null;
  return (
    <Card label="Ratings">
      <Text variant="label" role="heading">
        Ratings
      </Text>
      {canRate ? (
        <Row between gap="md">
          <Text variant="small" color="muted">
            How did it go? You can say until {format.dayTime(request.rating_closes_at)}.
          </Text>
          <Button
            title="Rate"
            icon="star"
            small
            onPress={() => navigation.navigate("Rate", { id: request.id })}
          />
        </Row>
      ) : (
        <RatingLine title="From you" rating={given} />
      )}
      <Divider />
      <RatingLine title={`From ${other.business_name}`} rating={received} />
    </Card>
  );
}
