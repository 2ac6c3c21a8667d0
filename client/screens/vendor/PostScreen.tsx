import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { isDetail, type DeliveryRequest } from "@shared/contract/views";
import { ConfirmDialog, HeaderOptions, IconButton, Row, Spinner } from "@/components";
import { DraftWizard } from "@/components/post/DraftWizard";
import { useProfile } from "@/contexts/SessionContext";
import { formToRepeat, hasContent, STEP } from "@/domain/request-form";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { requestQuery } from "@/hooks/useRequest";
import { useToast } from "@/hooks/useToast";
import { serverNow } from "@/lib/clock";
import { queryClient } from "@/lib/query-client";
import { startDraft, useDraft } from "@/stores/draft";

export function PostScreen(): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const again = useParams<"Post">()?.again;
  const { currency } = useProfile();
  const edition = useDraft((draft) => draft.edition);
  const started = useDraft((draft) => hasContent(draft.form));
  const unanswered = useDraft((draft) => draft.unanswered !== null);
  /** What waits for leave to take the draft's place. */
  const [successor, setSuccessor] = useState<DeliveryRequest | "blank" | null>(null);

  const start = (from: DeliveryRequest | "blank"): void => {
    setSuccessor(null);
    if (from === "blank") startDraft();
    else startDraft(formToRepeat(from, serverNow(), currency), STEP.review);
  };
  const offer = (from: DeliveryRequest): void =>
    hasContent(useDraft.getState().form) ? setSuccessor(from) : start(from);

  const repeat = useEffectEvent((id: string) => {
    queryClient
      .ensureQueryData({ ...requestQuery(id), networkMode: "always" })
      .then((request) => isDetail(request) && offer(request))
      .catch(({ message }: Error) =>
        toast.show("That request could not be loaded", { body: message, tone: "danger" }),
      )
      .finally(() => navigation.setParams({ again: undefined }));
  });
  const isRead = edition > 0;
  useEffect(() => {
    if (again && isRead) repeat(again);
  }, [again, isRead]);

  return (
    <>
      <HeaderOptions
        right={
          <Row gap="none">
            {started && (
              <IconButton icon="trash-2" label="Discard the draft" onPress={() => setSuccessor("blank")} />
            )}
            <IconButton
              icon="upload"
              label="Import from a spreadsheet"
              onPress={() => navigation.navigate("Import")}
            />
          </Row>
        }
      />
      {isRead && !again ? <DraftWizard key={edition} onRepeat={offer} /> : <Spinner />}
      {successor && (
        <ConfirmDialog
          title={successor === "blank" ? "Discard the draft?" : "Replace your draft?"}
          message={
            unanswered
              ? "It may have been posted already. Look for it under Requests before you post it anew."
              : "What you typed for the request that you have not posted will be lost."
          }
          confirmLabel={successor === "blank" ? "Discard" : "Replace"}
          cancelLabel="Keep it"
          danger
          onConfirm={() => start(successor)}
          onCancel={() => setSuccessor(null)}
        />
      )}
    </>
  );
}
