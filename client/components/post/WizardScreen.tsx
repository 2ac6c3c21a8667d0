import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button, ErrorNotice, Row, Screen, Stack, Text } from "@/components";
import { columnStyle } from "@/components/Screen";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { STEP, WIZARD_STEPS } from "@/domain/request-form";
import { useOnline } from "@/hooks/useOnline";
import type { Wizard } from "@/hooks/useWizard";
import { ParcelStep } from "./ParcelStep";
import { ProgressBar } from "./ProgressBar";
import { ReviewStep } from "./ReviewStep";
import { RouteStep } from "./RouteStep";
import { TimeStep } from "./TimeStep";

/** The last button appears under the finger that pressed Next, and must not take a second tap of it. */
const DOUBLE_TAP_MS = 400;

interface Props {
  wizard: Wizard;
  submit: { title: string; onPress: () => void; loading: boolean; disabled?: boolean };
  /** Goes above the step's own content. */
  children?: ReactNode;
  /** Holds the form on Review, with nothing to change. */
  frozen?: boolean;
}

function SubmitButton({ disabled, ...button }: Props["submit"]): ReactElement {
  const online = useOnline();
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...button} grow disabled={disabled || !online || !armed} />;
}

/** The four steps of a request, between the strip that counts them and the buttons that turn them. */
export function WizardScreen({ wizard, submit, children, frozen }: Props): ReactElement {
  const { colors } = useTheme();
  const { form, step, busy, failure } = wizard;
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const strip = useRef<View>(null);
  const shownStep = useRef(step);
  const name = WIZARD_STEPS[step]?.name;
  const count = `${step + 1} of ${WIZARD_STEPS.length}`;
  const locked = frozen || submit.loading || (busy && step === STEP.review);

  useEffect(() => {
    if (shownStep.current === step) return;
    shownStep.current = step;
    scroll.current?.scrollTo({ y: 0, animated: false });
    // The keyboard and a screen reader carry on from the top of the new step, or from its first error.
    const wrong = WIZARD_STEPS[step]?.fields.find((field) => form.getFieldState(field).invalid);
    if (wrong) form.setFocus(wrong);
    else strip.current?.focus();
  }, [form, step]);

  useEffect(() => {
    if (failure) scroll.current?.scrollTo({ y: 0 });
  }, [failure]);

  return (
    <Screen
      scrollRef={scroll}
      top={
        <View style={{ backgroundColor: colors.strip }}>
          <Stack gap="xs" style={[columnStyle("regular"), styles.strip]}>
            <View
              ref={strip}
              tabIndex={-1}
              role="heading"
              aria-label={`${name}, step ${count}`}
              style={styles.title}
            >
              <Row between>
                <Text variant="small" color="accent" bold>
                  {name}
                </Text>
                <Text variant="small" color="accent" bold>
                  {count}
                </Text>
              </Row>
            </View>
            <ProgressBar label="Steps done" fraction={(step + 1) / WIZARD_STEPS.length} />
          </Stack>
        </View>
      }
      footer={
        <>
          {step > STEP.route && (
            <Button
              title="Back"
              label="Back a step"
              variant="outline"
              grow
              disabled={locked}
              onPress={() => wizard.goTo(step - 1)}
            />
          )}
          {step === STEP.review ? (
            <SubmitButton {...submit} loading={submit.loading || busy} />
          ) : (
            <Button title={wizard.nextStep > step + 1 ? "Review" : "Next"} grow onPress={wizard.next} />
          )}
        </>
      }
    >
      {children}
      <ErrorNotice error={failure} />
      {step === STEP.route && <RouteStep wizard={wizard} />}
      {step === STEP.parcel && <ParcelStep wizard={wizard} />}
      {step === STEP.time && <TimeStep wizard={wizard} />}
      {step === STEP.review && <ReviewStep wizard={wizard} locked={locked} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: spacing.sm + 2 },
  title: { outlineWidth: 0, outlineStyle: "solid" },
});
