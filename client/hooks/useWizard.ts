import { onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { ENDS, type End } from "@shared/rules/distance";
import type { Problems } from "@shared/rules/problems";
import type { RequestContext, RequestFields } from "@shared/rules/request";
import { useProfile } from "@/contexts/SessionContext";
import { foundPin, linkedPin, pinFor } from "@/domain/address-pin";
import {
  atFormFields,
  needsLookup,
  NO_PIN,
  readForm,
  standingPin,
  STEP,
  WIZARD_STEPS,
  type FormFieldName,
  type RequestForm,
} from "@/domain/request-form";
import { ApiError } from "@/lib/api";
import { serverNow } from "@/lib/clock";
import { fieldErrors } from "@/lib/form-errors";
import { useOnline } from "./useOnline";
import { usePhotoUpload, type PhotoUpload } from "./usePhotoUpload";
import { resolvePlace } from "./usePlaces";

export interface Wizard {
  form: UseFormReturn<RequestForm>;
  currency: string;
  upload: PhotoUpload;
  step: number;
  /** Where Next leads: after a change made from Review, straight back there. */
  nextStep: number;
  busy: boolean;
  /** What went wrong, where no field is to blame. */
  failure: ApiError | null;
  /** Sets several values at once. */
  fill: (values: Partial<RequestForm>) => void;
  /** Gives an end's address its pin, if it has none and the geocoder knows it. Never throws. */
  locate: (end: End) => void;
  goTo: (step: number) => void;
  /** Moves on, if this step is sound. */
  next: () => void;
  /** Checks everything and sees the photo up, then hands the request over. */
  finish: (send: (request: RequestFields) => void) => void;
  /** Shows a refusal on the step that holds its field. */
  refuse: (error: ApiError) => void;
}

interface Options extends Omit<RequestContext, "now"> {
  values: RequestForm;
  step: number;
}

/** The state and the rules of the request form, for a new request and an edit alike. */
export function useWizard({ values, step: firstStep, currency, before }: Options): Wizard {
  const { country } = useProfile();
  const online = useOnline();
  const [step, setStep] = useState(firstStep);
  const [fromReview, setFromReview] = useState(false);
  const nextStep = fromReview ? STEP.review : Math.min(step + 1, STEP.review);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const [photoId, setPhotoId] = useState(values.photo_id);
  const upload = usePhotoUpload(photoId);
  const working = useRef(false);

  const read = (typed: RequestForm): ReturnType<typeof readForm> =>
    readForm(typed, { now: serverNow(), currency, country, before });

  const form = useForm<RequestForm>({
    defaultValues: values,
    resolver: (typed) => {
      // Offline, an address cannot be looked up yet, and that must not hold up the rest.
      const problems = Object.entries(read(typed).problems ?? {}).filter(
        ([, message]) => message !== NO_PIN || onlineManager.isOnline(),
      );
      return { values: {}, errors: fieldErrors(Object.fromEntries(problems)) };
    },
  });

  const isWrong = (name: FormFieldName): boolean => form.getFieldState(name).invalid;

  const fill: Wizard["fill"] = (changes) => {
    for (const [name, value] of Object.entries(changes)) form.setValue(name as FormFieldName, value);
  };

  const findPin = async (end: End): Promise<void> => {
    const address = form.getValues(`${end}_address`).trim();
    const linked = linkedPin(address);
    if (linked) return fill({ [`${end}_pin`]: linked, [`${end}_address`]: linked.address });
    const isSought = needsLookup(form.getValues(), end) && onlineManager.isOnline();
    const place = isSought ? await resolvePlace(address) : null;
    // The Vendor may have typed on, or chosen a pin, while the server was asked.
    const typed = form.getValues();
    const pin =
      standingPin(typed, end) ??
      pinFor(typed[`${end}_address`], place && foundPin({ ...place, address }, country));
    if (pin) form.setValue(`${end}_pin`, pin);
  };
  const locate = (end: End): void => void findPin(end).catch(() => undefined);

  /** Opens the first step that shows an error. False if there is none. */
  const revealErrors = (): boolean => {
    const wrongStep = WIZARD_STEPS.findIndex(({ fields }) => fields.some(isWrong));
    if (wrongStep >= 0) setStep(wrongStep);
    return wrongStep >= 0;
  };

  const showProblems = (problems: Problems): boolean => {
    for (const name of WIZARD_STEPS.flatMap(({ fields }) => fields)) {
      if (problems[name]) form.setError(name, { message: problems[name] });
    }
    return revealErrors();
  };

  const work = (task: () => Promise<void>): void => {
    if (working.current) return;
    working.current = true;
    setBusy(true);
    setFailure(null);
    Promise.all(ENDS.map(findPin))
      .then(task)
      .catch((error: unknown) => setFailure(error instanceof ApiError ? error : new ApiError(0)))
      .finally(() => {
        working.current = false;
        setBusy(false);
      });
  };

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values: typed }) => {
          setPhotoId(typed.photo_id);
          const wrong = WIZARD_STEPS.flatMap(({ fields }) => fields).filter(
            (field) => form.getFieldState(field).invalid,
          );
          // A field that is being put right goes quiet at once. Other errors may have depended on it.
          form.clearErrors(wrong.filter((field) => field === name));
          const others = wrong.filter((field) => field !== name);
          if (name && others.length > 0) void form.trigger(others);
        },
      }),
    [form],
  );

  const locateAll = useEffectEvent(() => ENDS.forEach(locate));
  useEffect(() => {
    if (online) locateAll();
  }, [online]);

  return {
    form,
    currency,
    upload,
    step,
    nextStep,
    busy,
    failure,
    locate,
    fill,
    goTo: (chosen) => {
      setFailure(null);
      setFromReview(step === STEP.review && chosen < STEP.time);
      setStep(chosen);
    },
    next: () =>
      work(async () => {
        const fields = WIZARD_STEPS[step]?.fields ?? [];
        if (await form.trigger(fields, { shouldFocus: true })) setStep(nextStep);
      }),
    finish: (send) =>
      work(async () => {
        form.clearErrors();
        const { value, problems } = read(form.getValues());
        if (problems) return void showProblems(problems);
        send(photoId ? { ...value, photo_path: await upload.finish() } : value);
      }),
    refuse: (error) => {
      if (!showProblems(atFormFields(error.fields))) setFailure(error);
    },
  };
}

/** The form's values as they stand. The caller redraws with each change. */
export function useFormValues({ form }: Wizard): RequestForm {
  return useWatch({ control: form.control, compute: (values: RequestForm) => values });
}
