import { useState, type ReactElement } from "react";
import { readServerAddress } from "@/domain/server-address";
import { checkServer } from "@/lib/connectivity";
import { build } from "@/platform/build";
import { usePreferences } from "@/stores/preferences";
import { Button } from "../Button";
import { Field } from "../Field";
import { Sheet } from "../Sheet";

/** Shows which server this phone signs in to, and changes it. A build with none asks at once. */
export function ServerAddress(): ReactElement {
  const current = usePreferences(({ serverUrl }) => serverUrl) ?? build.serverUrl;
  const [open, setOpen] = useState(current === "");
  const [typed, setTyped] = useState(current);
  const [problem, setProblem] = useState<string>();

  const save = (): void => {
    const address = readServerAddress(typed, { allowHttp: __DEV__ });
    setProblem(address.problem);
    if (address.problem !== undefined) return;
    usePreferences.setState({ serverUrl: address.value });
    setOpen(false);
    void checkServer();
  };

  return (
    <>
      <Button
        title={current ? `Server: ${current.replace("https://", "")}` : "Choose a server"}
        variant="plain"
        small
        icon="server"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title="Server"
        onClose={() => setOpen(false)}
        footer={<Button title="Use this server" grow onPress={save} />}
      >
        <Field
          label="Server address"
          hint="Whoever runs your marketplace can tell you."
          error={problem}
          value={typed}
          onChangeText={setTyped}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={save}
        />
      </Sheet>
    </>
  );
}
