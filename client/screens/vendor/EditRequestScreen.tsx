import { useEffect, useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { Button, Notice, QueryView } from "@/components";
import { LeaveGuard } from "@/components/LeaveGuard";
import { WizardScreen } from "@/components/post/WizardScreen";
import { changesTo, editsIn, formToEdit, STEP } from "@/domain/request-form";
import { STATUS_LOOK } from "@/domain/status";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useLiveRequest } from "@/hooks/useLiveRequest";
import { useRequest, useStatus } from "@/hooks/useRequest";
import { useToast } from "@/hooks/useToast";
import { keepEdit, useUnsavedEdit } from "@/hooks/useUnsavedEdit";
import { useFormValues, useWizard } from "@/hooks/useWizard";
import { useWrite } from "@/hooks/useWrite";
import type { UnsavedEdit } from "@/stores/edit";

/** Why the request cannot be edited just now, if it cannot. */
function useObstacle(request: RequestDetail): { title: string; advice: string } | null {
  const status = useStatus(request);
  if (status !== "open") {
    return {
      title: `This request is now ${STATUS_LOOK[status].label.toLowerCase()}.`,
      advice: "It can no longer be edited.",
    };
  }
  return request.bid_count
    ? {
        title: "A bid has come in.",
        advice: "A request with bids cannot be edited. To change it anyway, cancel it and post it again.",
      }
    : null;
}

function EditWizard({
  request,
  unsaved,
}: {
  request: RequestDetail;
  unsaved: UnsavedEdit | null;
}): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const { id, currency } = request;
  const [opened] = useState(request);
  const [version, setVersion] = useState(unsaved?.version ?? opened.version);
  const [saved, setSaved] = useState(false);
  const obstacle = useObstacle(request);
  const wizard = useWizard({
    values: { ...formToEdit(opened), ...unsaved?.changes },
    step: unsaved?.step ?? STEP.review,
    currency,
    before: opened,
  });
  const { step } = wizard;
  const changes = editsIn(useFormValues(wizard), opened);
  const edited = Object.keys(changes).length > 0;
  const overtaken = request.version !== version && !saved;

  const save = useWrite(routes.editRequest, {
    onSuccess: () => {
      setSaved(true);
      toast.show("Changes saved", { tone: "success" });
    },
    // For a conflict, the request is fetched again and says for itself what happened.
    onError: (error) => error.status !== 409 && wizard.refuse(error),
  });

  useEffect(() => {
    if (saved) navigation.popTo("VendorRequest", { id });
  }, [saved, navigation, id]);
  const typed = JSON.stringify(changes);
  useEffect(
    () => keepEdit(edited && !saved ? { id, version, step, changes: JSON.parse(typed) } : null),
    [edited, saved, id, version, step, typed],
  );

  return (
    <WizardScreen
      wizard={wizard}
      submit={{
        title: "Save changes",
        loading: save.isPending,
        disabled: obstacle !== null || overtaken || !edited,
        onPress: () =>
          wizard.finish((fields) =>
            save.mutate({ params: { id }, body: { ...changesTo(opened, fields), version } }),
          ),
      }}
    >
      {obstacle ? (
        <Notice tone="warning" title={obstacle.title}>
          {`${obstacle.advice}${edited ? " What you typed is still here." : ""}`}
        </Notice>
      ) : (
        overtaken &&
        !save.isPending && (
          <Notice
            tone="warning"
            title="This request has changed since you opened it."
            action={
              <Button title="Carry on" variant="outline" small onPress={() => setVersion(request.version)} />
            }
          >
            If you carry on, only what you change here is saved over it.
          </Notice>
        )
      )}
      {unsaved && edited && !obstacle && (
        <Notice icon="edit-2">The changes that you had not saved are still here.</Notice>
      )}
      <LeaveGuard when={edited && !saved} survivesReload />
    </WizardScreen>
  );
}

export function EditRequestScreen(): ReactElement {
  const { id } = useParams<"EditRequest">();
  const unsaved = useUnsavedEdit(id);
  useLiveRequest(id);
  return (
    <QueryView query={useRequest(id)}>
      {(request) =>
        isDetail(request) && unsaved !== undefined && <EditWizard request={request} unsaved={unsaved} />
      }
    </QueryView>
  );
}
