import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Point } from "@shared/rules/distance";
import { radius, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { fetchMapTowns, useTiles } from "@/hooks/useMapData";
import { useOnline } from "@/hooks/useOnline";
import { IconButton } from "../IconButton";
import { Notice } from "../Notice";
import { Text } from "../Text";
import type { LeafletMap } from "./leaflet/leaflet-map";
import { pointsInView, type PinMapProps } from "./map-props";

const loadLeaflet = (): Promise<typeof import("./leaflet/leaflet-map")> => import("./leaflet/leaflet-map");

function WebMap(props: PinMapProps): ReactElement {
  const { pickup, dropoff, live, height = 220, editing, onPin } = props;
  const theme = useTheme();
  const { url: tileUrl, credit } = useTiles();
  const online = useOnline();
  const element = useRef<HTMLDivElement>(null);
  const [library, setLibrary] = useState<Awaited<ReturnType<typeof loadLeaflet>> | "failed">();
  const [map, setMap] = useState<LeafletMap>();

  useEffect(() => {
    loadLeaflet().then(setLibrary, () => setLibrary("failed"));
  }, [online]);

  const reportPin = useEffectEvent((point: Point, onStreets: boolean) => onPin?.(point, onStreets));
  useEffect(() => {
    if (!element.current || typeof library !== "object") return;
    const made = new library.LeafletMap(element.current, {
      theme,
      tileUrl,
      fetchTowns: fetchMapTowns,
      onPin: (point, onStreets) => reportPin(point, onStreets),
    });
    setMap(made);
    return () => made.remove();
  }, [library, theme, tileUrl]);

  useEffect(() => map?.show({ pickup, dropoff, live, editing }), [map, pickup, dropoff, live, editing]);

  if (library === "failed") {
    return (
      <Notice tone="neutral" icon="map" title="No map.">
        It could not be loaded, and will appear when the connection is back.
      </Notice>
    );
  }
  return (
    <View style={[styles.frame, { height, backgroundColor: theme.colors.card }]}>
      <div ref={element} role="group" aria-label="Map" style={styles.canvas} />
      <View style={[styles.zoom, { backgroundColor: theme.colors.page }]}>
        <IconButton icon="plus" label="Zoom in" onPress={() => map?.zoomBy(1)} />
        <IconButton icon="minus" label="Zoom out" onPress={() => map?.zoomBy(-1)} />
      </View>
      {credit ? (
        <Text variant="caption" color="muted" style={[styles.credit, { backgroundColor: theme.colors.page }]}>
          {credit}
        </Text>
      ) : null}
    </View>
  );
}

/** Whether the map can show streets to aim a pin by. */
export function useHasStreets(): boolean {
  return useTiles().url !== null;
}

export function PinMap(props: PinMapProps): ReactElement | null {
  return pointsInView(props).length > 0 ? <WebMap {...props} /> : null;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: "hidden" },
  canvas: { height: "100%", zIndex: 0 },
  credit: {
    position: "absolute",
    right: 0,
    bottom: 0,
    maxWidth: "70%",
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderTopLeftRadius: spacing.sm,
  },
  zoom: { position: "absolute", top: spacing.sm, right: spacing.sm, borderRadius: radius.full },
});
