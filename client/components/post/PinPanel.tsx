import { useState, type ReactElement } from "react";
import { ENDS, type End, type Point } from "@shared/rules/distance";
import { splitLink } from "@shared/rules/pin";
import { Button, Chips, Notice, Row, Text } from "@/components";
import { PinMap, useHasStreets } from "@/components/map/PinMap";
import { pinFor, type AddressPin } from "@/domain/address-pin";
import { END_WORDS, formMetres, standingPin } from "@/domain/request-form";
import { useFormat } from "@/hooks/useFormat";
import { useFormValues, type Wizard } from "@/hooks/useWizard";
import { currentPosition, locationSettings } from "@/platform/location";
import { askForLocation } from "@/stores/location-access";
import { PastePinDialog } from "./PastePinDialog";

/** A fix that may be further out than this, as a desktop's often is, is not the door. */
const DOOR_ACCURACY_METRES = 100;

const END_OPTIONS = ENDS.map((end, index) => ({
  value: end,
  label: `${"AB"[index]} · ${END_WORDS[end]} pin`,
}));

interface Props {
  wizard: Wizard;
  /** The end whose pin is being set. */
  end: End;
  onEnd: (end: End) => void;
}

function PinAdvice({ pin, onUndo }: { pin: AddressPin; onUndo?: () => void }): ReactElement {
  const remedy = useHasStreets()
    ? "Zoom in and drag it to the door, or paste a pin."
    : "Paste a pin to make it exact.";
  const undo = onUndo && <Button title="Put it back" variant="outline" small onPress={onUndo} />;
  if (pin.kind === "door") {
    return (
      <Notice tone="success" icon="map-pin" action={undo}>
        This pin is exact.
      </Notice>
    );
  }
  return (
    <Notice tone="warning" icon="map-pin" action={undo}>
      {`This pin is ${pin.kind === "centre" ? `on the centre of ${pin.town}` : "approximate"}, so the courier will go by the address. ${remedy}`}
    </Notice>
  );
}

/** The map, and every way to put a pin on a door. */
export function PinPanel({ wizard, end, onEnd }: Props): ReactElement {
  const format = useFormat();
  const values = useFormValues(wizard);
  const pin = standingPin(values, end);
  const metres = formMetres(values);
  const [pasting, setPasting] = useState(false);
  const [finding, setFinding] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  // A stray tap on the map must not cost a door that was known.
  const [moved, setMoved] = useState<{ end: End; from: AddressPin } | null>(null);
  const door = moved?.end === end ? pinFor(values[`${end}_address`], moved.from) : null;

  const putBack = (): void => {
    setMoved(null);
    wizard.fill({ [`${end}_pin`]: door });
  };

  const place = ({ lat, lng }: Point, exact: boolean): void => {
    setFailure(null);
    if (pin?.kind === "door" && !door) setMoved({ end, from: pin });
    // A link that could not be read has done its job once there is a pin.
    const address = splitLink(wizard.form.getValues(`${end}_address`)).words;
    const placed: AddressPin = { address, lat, lng, kind: exact ? "door" : "guess", townOnly: pin?.townOnly };
    wizard.fill({ [`${end}_pin`]: placed, [`${end}_address`]: address });
  };

  const placeHere = async (): Promise<void> => {
    if ((await askForLocation()) !== "granted") return setFailure(locationSettings.directions);
    const fix = await currentPosition();
    if (fix) place(fix, (fix.accuracy_m ?? 0) <= DOOR_ACCURACY_METRES);
    else setFailure("This device cannot tell where it is. Paste a pin instead.");
  };

  return (
    <>
      <Chips label="Pin to set" options={END_OPTIONS} value={end} onChange={onEnd} />
      <PinMap
        pickup={standingPin(values, "pickup")}
        dropoff={standingPin(values, "dropoff")}
        height={180}
        editing={end}
        onPin={place}
      />
      {pin && <PinAdvice pin={pin} onUndo={door ? putBack : undefined} />}
      <Row wrap>
        <Button
          title="My position"
          icon="crosshair"
          variant="outline"
          small
          grow
          loading={finding}
          onPress={() => {
            setFinding(true);
            void placeHere().finally(() => setFinding(false));
          }}
        />
        <Button
          title="Paste a pin"
          icon="clipboard"
          variant="outline"
          small
          grow
          onPress={() => setPasting(true)}
        />
      </Row>
      {failure ? <Notice tone="warning">{failure}</Notice> : null}
      {metres !== null && (
        <Text variant="small" color="muted">
          {`About ${format.distance(metres)} in a straight line`}
        </Text>
      )}
      {pasting && (
        <PastePinDialog
          end={end}
          near={pin}
          onPin={(point) => place(point, true)}
          onClose={() => setPasting(false)}
        />
      )}
    </>
  );
}
