import { useState } from "react";
import { useForm, type Resolver, type UseFormReturn } from "react-hook-form";
import { routes } from "@shared/contract";
import type { Bid, RequestDetail } from "@shared/contract/views";
import { bidFields, bidProblems, type BidFields } from "@shared/rules/bid";
import { check } from "@shared/rules/problems";
import { moneyText, readMoney } from "@/domain/typed-numbers";
import type { ApiError } from "@/lib/api";
import { serverNow } from "@/lib/clock";
import { fieldErrors, showRefusal } from "@/lib/form-errors";
import { useReadingPause } from "./useReadingPause";
import { showRequest } from "./useRequest";
import { useWrite } from "./useWrite";

type Typed = Record<keyof BidFields, string>;

export interface BidForm {
  form: UseFormReturn<Typed, unknown, BidFields>;
  /** The Operator's bid that is waiting for an answer. */
  pending: Bid | null;
  /** True for a first bid, and while a pending one is being edited. */
  writing: boolean;
  /** The Vendor has edited the request since this screen opened. */
  requestChanged: boolean;
  /** The edit is too fresh to have been read. */
  reading: boolean;
  sending: boolean;
  submit: () => void;
  startEditing: () => void;
  stopEditing: () => void;
}

function resolverFor(currency: string): Resolver<Typed, unknown, BidFields> {
  return (typed) => {
    const amount = readMoney(typed.amount, currency);
    const { value, problems } = check(bidFields, { ...typed, amount: amount.value }, (bid) =>
      bidProblems(bid, { now: serverNow(), currency }),
    );
    if (value) return { values: value, errors: {} };
    return {
      values: {},
      errors: fieldErrors({ ...problems, ...(amount.problem && { amount: amount.problem }) }),
    };
  };
}

/** A first bid starts from the times that the Vendor asked for. */
function startingValues(request: RequestDetail, bid: Bid | null): Typed {
  return {
    amount: moneyText(bid?.amount, request.currency),
    pickup_eta: bid?.pickup_eta ?? request.pickup_from,
    delivery_eta: bid?.delivery_eta ?? request.deliver_by,
    note: bid?.note ?? "",
  };
}

/** Places the Operator's bid on a request, or edits the one that is pending. */
export function useBidForm(request: RequestDetail): BidForm {
  const pending = request.my_bid?.status === "pending" ? request.my_bid : null;
  const [editing, setEditing] = useState(false);
  const [seenVersion, setSeenVersion] = useState(request.version);
  const reading = useReadingPause(request.version, seenVersion);
  const form = useForm({
    resolver: resolverFor(request.currency),
    defaultValues: startingValues(request, pending),
  });

  const callbacks = {
    onSuccess: (my_bid: Bid) => {
      showRequest({ ...request, my_bid });
      setSeenVersion(request.version);
      setEditing(false);
    },
    onError: (error: ApiError) => showRefusal(form, error),
  };
  const place = useWrite(routes.placeBid, callbacks);
  const edit = useWrite(routes.editBid, callbacks);

  return {
    form,
    pending,
    writing: !pending || editing,
    requestChanged: request.version !== seenVersion,
    reading,
    sending: place.isPending || edit.isPending,
    submit: form.handleSubmit((body) =>
      pending
        ? edit.mutate({ params: { id: pending.id }, body })
        : place.mutate({ params: { id: request.id }, body: { ...body, request_version: request.version } }),
    ),
    startEditing: () => {
      form.reset(startingValues(request, pending));
      setEditing(true);
    },
    stopEditing: () => {
      form.clearErrors();
      setEditing(false);
    },
  };
}
