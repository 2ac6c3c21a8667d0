import { useEffect, useState, type ReactElement } from "react";
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { columns, radius, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useOnline } from "@/hooks/useOnline";
import { fetchPhoto } from "@/lib/fetch-photo";
import { openPhoto, type OpenedPhoto } from "@/platform/photos";
import { Icon, IconDisc } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  /** Says what it shows: "Photo of the parcel". */
  label: string;
  /** An uploaded photo's path. */
  path?: string | null;
  /** The id of a photo on this device, which is shown in preference. */
  kept?: string | null;
  height?: number;
}

function Picture({
  label,
  path,
  kept,
  height = 180,
  onRetry,
}: Props & { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const [photo, setPhoto] = useState<OpenedPhoto | "loading" | null>("loading");
  const [enlarged, setEnlarged] = useState(false);

  useEffect(() => {
    const opening = (kept ? openPhoto(kept) : fetchPhoto(path ?? "")).catch(() => null);
    let wanted = true;
    void opening.then((opened) => wanted && setPhoto(opened));
    return () => {
      wanted = false;
      void opening.then((opened) => opened?.close?.());
    };
  }, [kept, path]);

  const frame = [styles.frame, { minHeight: height, backgroundColor: colors.card }];
  if (photo === "loading") {
    return (
      <View style={frame}>
        <ActivityIndicator aria-label={`Loading: ${label}`} color={colors.accent} />
      </View>
    );
  }
  if (!photo) {
    return (
      <Touchable onPress={onRetry} style={frame}>
        <Icon name="image" color="muted" />
        <Text variant="small" color="muted" center>
          The photo could not be loaded. Tap to try again.
        </Text>
      </Touchable>
    );
  }
  const source = { uri: photo.uri };
  return (
    <>
      <Touchable aria-label={`Enlarge: ${label}`} onPress={() => setEnlarged(true)} style={frame}>
        <Image
          aria-label={label}
          source={source}
          resizeMode="cover"
          onError={() => setPhoto(null)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.corner}>
          <IconDisc name="maximize-2" tone="neutral" size={32} />
        </View>
      </Touchable>
      <Sheet visible={enlarged} title={label} onClose={() => setEnlarged(false)}>
        <Image
          aria-label={label}
          source={source}
          resizeMode="contain"
          style={{ height: window.height * 0.65 }}
        />
      </Sheet>
    </>
  );
}

/** A photo, cropped until a tap enlarges it. Draws nothing when there is none. */
export function Photo(props: Props): ReactElement | null {
  const [tries, setTries] = useState(0);
  const online = useOnline();
  // Each return of the connection is a new try. Losing it must not take a loaded photo away.
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    if (online && !props.kept) setTries(tries + 1);
  }
  const name = props.kept ?? props.path;
  return name ? <Picture key={`${name} ${tries}`} {...props} onRetry={() => setTries(tries + 1)} /> : null;
}

const styles = StyleSheet.create({
  corner: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
  frame: {
    maxWidth: columns.narrow,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    overflow: "hidden",
  },
});
