import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { routes } from "@shared/contract";
import { hasProblems } from "@shared/rules/problems";
import type { RequestFields } from "@shared/rules/request";
import { Button, ConfirmDialog, Divider, Row } from "@/components";
import { columnStyle } from "@/components/Screen";
import { spacing } from "@/constants/theme";
import { plural } from "@/domain/format";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useOnline } from "@/hooks/useOnline";
import { useToast } from "@/hooks/useToast";
import { useWrite } from "@/hooks/useWrite";
import { showAllRequests } from "@/stores/request-filter";

interface Props {
  requests: RequestFields[];
  /** How many rows still need fixing. */
  faulty: number;
  /** The preview is catching up with a change. */
  busy: boolean;
  onPosted: () => void;
  onRefused: () => void;
}

/** The pinned button that posts every ready row, all or none. */
export function PostRows({ requests, faulty, busy, onPosted, onRefused }: Props): ReactElement {
  const { padding } = useBottomInset();
  const online = useOnline();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const post = useWrite(routes.postBatch, {
    onSuccess: ({ items }) => {
      setAsking(false);
      toast.show(`${plural(items.length, "request")} posted`);
      showAllRequests();
      onPosted();
    },
    onError: ({ fields }) => {
      if (!hasProblems(fields)) return;
      // Time has passed since the preview. Reading the file again puts each fault at its row.
      setAsking(false);
      toast.show("Nothing was posted", {
        body: "Some rows are no longer valid. Fix them or leave them out.",
        tone: "danger",
      });
      onRefused();
    },
  });
  const title = requests.length > 0 ? `Post ${plural(requests.length, "request")}` : "Nothing ready to post";

  return (
    <View style={{ paddingBottom: padding }}>
      <Divider />
      <Row style={[columnStyle("regular"), styles.bar]}>
        <Button
          title={title}
          grow
          loading={busy && online}
          disabled={!online || requests.length === 0}
          onPress={() => {
            post.reset();
            setAsking(true);
          }}
        />
      </Row>
      <ConfirmDialog
        visible={asking}
        title={`${title}?`}
        message={`Couriers can bid at once.${faulty > 0 ? ` ${plural(faulty, "row")} with faults will stay here for you to fix.` : ""}`}
        confirmLabel="Post"
        loading={post.isPending}
        disabled={!online || busy}
        error={post.error}
        onConfirm={() => post.mutate({ body: { requests } })}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.md },
});
