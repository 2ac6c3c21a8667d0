import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { RequestDetail } from "@shared/contract/views";
import type { Handover } from "@shared/rules/lifecycle";
import { Button, Notice, Sheet, Text } from "@/components";
import { qrColors, radius } from "@/constants/theme";
import { codeInQr } from "@/domain/jobs";
import { useJobs } from "@/hooks/useJobs";
import { feel } from "@/platform/haptics";
import { QrCamera } from "@/platform/qr-camera";

const CAMERA_FAULTS = {
  denied: "The camera is not allowed. Allow it in the settings, or type the code.",
  unavailable: "The camera would not start. Type the code instead.",
};

interface Props {
  request: RequestDetail;
  handover: Handover;
  /** A code that is not `verified` may have been replaced since the job was saved, so it is as good as a typed one. */
  onCode: (code: string, verified: boolean) => void;
  onClose: () => void;
}

export function Scanner({ request, handover, onCode, onClose }: Props): ReactElement {
  const { jobs } = useJobs();
  const [fault, setFault] = useState<keyof typeof CAMERA_FAULTS | null>(null);
  const [problem, setProblem] = useState<string>();
  const seen = useRef({ text: "", done: false });

  const read = async (text: string): Promise<void> => {
    if (seen.current.done || seen.current.text === text) return;
    const referenceOf = (id: string): string | undefined =>
      jobs.find((job) => job.request.id === id)?.request.reference;
    const found = codeInQr(text, { request_id: request.id, handover }, referenceOf);
    seen.current = { text, done: "code" in found };
    if ("problem" in found) {
      feel("error");
      return setProblem(found.problem);
    }
    const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
    onClose();
    onCode(found.code, hash === request.handover?.[handover].qr_hash);
  };

  return (
    <Sheet
      title={`Scan the ${handover} QR`}
      onClose={onClose}
      footer={<Button title="Type the code" variant="outline" grow onPress={onClose} />}
    >
      {fault ? (
        <Notice tone="warning" icon="camera-off">
          {CAMERA_FAULTS[fault]}
        </Notice>
      ) : (
        <>
          {problem ? (
            <Notice tone="danger">{problem}</Notice>
          ) : (
            <Text variant="small" color="muted">
              It is on the sender’s screen, or in the link that they sent. A scan needs no signal.
            </Text>
          )}
          <View style={styles.finder}>
            <QrCamera onRead={(text) => void read(text)} onFail={setFault} />
            <View style={styles.sights} />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  finder: {
    height: 280,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: qrColors.ink,
  },
  sights: { width: 208, height: 208, borderWidth: 2, borderRadius: radius.card, borderColor: qrColors.paper },
});
