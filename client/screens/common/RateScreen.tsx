import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { routes } from "@shared/contract";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { LIMITS } from "@shared/rules/limits";
import { DAY } from "@shared/rules/time";
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  FormField,
  QueryView,
  Screen,
  Stack,
  Text,
} from "@/components";
import { Ratings } from "@/components/metrics/Ratings";
import { StarPicker } from "@/components/metrics/Stars";
import { PartyCard } from "@/components/request/PartyCard";
import { RequestCard } from "@/components/request/RequestCard";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useOnline } from "@/hooks/useOnline";
import { useRating } from "@/hooks/useRating";
import { useRequest } from "@/hooks/useRequest";
import { useToast } from "@/hooks/useToast";
import { useWrite } from "@/hooks/useWrite";

const STAR_WORDS = ["Tap a star", "Poor", "Fair", "Good", "Very good", "Excellent"];

function NotRatable(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="star"
        tone="neutral"
        title="This cannot be rated"
        hint={`Each party can rate a job for ${LIMITS.ratingWindow / DAY} days after it is delivered.`}
      />
    </Screen>
  );
}

function RateForm({ request }: { request: RequestDetail }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const online = useOnline();
  const { other, given, canRate } = useRating(request);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(routes.rate.body) });
  const stars = useController({ control, name: "stars" });
  const rate = useWrite(routes.rate, {
    onSuccess: () => {
      toast.show("Thank you for your rating", { tone: "success" });
      navigation.goBack();
    },
  });

  if (given) {
    return (
      <Screen>
        <RequestCard request={request} />
        <Ratings request={request} />
      </Screen>
    );
  }
  if (!other || !canRate) return <NotRatable />;

  const send = handleSubmit((body) => rate.mutate({ params: { id: request.id }, body }));
  const { error } = stars.fieldState;
  return (
    <Screen
      footer={<Button title="Send rating" grow loading={rate.isPending} disabled={!online} onPress={send} />}
    >
      <RequestCard request={request} />
      <PartyCard party={{ ...other, phone: null }} />
      <Card>
        <Stack gap="sm" align="center">
          <Text variant="heading" role="heading" center>
            How did it go?
          </Text>
          <StarPicker value={stars.field.value} onChange={stars.field.onChange} />
          <Text variant="small" color={error ? "danger" : "muted"} role={error && "alert"}>
            {error?.message ?? STAR_WORDS[stars.field.value ?? 0]}
          </Text>
        </Stack>
      </Card>
      <FormField
        control={control}
        name="comment"
        label="Comment"
        optional
        multiline
        hint="A rating cannot be changed once it is sent."
      />
      <ErrorNotice error={rate.error} />
    </Screen>
  );
}

export function RateScreen(): ReactElement {
  const query = useRequest(useParams<"Rate">().id);
  return (
    <QueryView query={query}>
      {(view) => (isDetail(view) ? <RateForm request={view} /> : <NotRatable />)}
    </QueryView>
  );
}
