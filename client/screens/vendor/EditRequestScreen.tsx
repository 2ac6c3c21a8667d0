import { useEffect, useState, type ReactElement } from "react";
import { routes } from "@shared/contract";
import { isDetail, type RequestDetail } from "@shared/contract/views";
import { Button, Notice, QueryView } from "@/components";
import { LeaveGuard } from "@/components/LeaveGuard";
import { WizardScreen } from "@/components/post/WizardScreen";
import { changesTo, formToEdit, STEP } from "@/domain/request-form";
import { STATUS_LOOK } from "@/domain/status";
import { useAppNavigation, useParams } from "@/hooks/useAppNavigation";
import { useLiveRequest } from "@/hooks/useLiveRequest";
import { useRequest, useStatus } from "@/hooks/useRequest";
import { useToast } from "@/hooks/useToast";
import { useFormValues, useWizard } from "@/hooks/useWizard";
import { useWrite } from "@/hooks/useWrite";
import { forgetPhoto } from "@/platform/photos";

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

function EditWizard({ request }: { request: RequestDetail }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const { id, currency } = request;
  const [opened] = useState(request);
  const [version, setVersion] = useState(opened.version);
  const [saved, setSaved] = useState(false);
  const obstacle = useObstacle(request);
  const wizard = useWizard({ values: formToEdit(opened), step: STEP.review, currency, before: opened });
  const values = useFormValues(wizard);
  const { getValues } = wizard.form;
  const edited = JSON.stringify(values) !== JSON.stringify(formToEdit(opened));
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
  useEffect(
    () => () => {
      const photoId = getValues("photo_id");
      if (photoId) void forgetPhoto(photoId);
    },
    [getValues],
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
      <LeaveGuard when={edited && !saved} />
    </WizardScreen>
  );
}

export function EditRequestScreen(): ReactElement {
  const { id } = useParams<"EditRequest">();
  useLiveRequest(id);
  return (
    <QueryView query={useRequest(id)}>
      {(request) => isDetail(request) && <EditWizard request={request} />}
    </QueryView>
  );
}
