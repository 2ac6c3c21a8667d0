import Constants from "expo-constants";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from "react-native-maps";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { ENDS, type Point } from "@shared/rules/distance";
import { radius } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Notice } from "../Notice";
import {
  LIVE_SIZE,
  MARKER_NAMES,
  PIN,
  pointsInView,
  roundPin,
  STREET_ZOOM,
  type PinMapProps,
} from "./map-props";

/** Degrees that the view spans around a single pin. */
const CLOSE_UP = 0.008;
const MARGIN = 1.8;

const latLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function regionAround(points: Point[]): Region {
  const axis = (values: number[]): [middle: number, span: number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max((high - low) * MARGIN, CLOSE_UP)];
  };
  const [latitude, latitudeDelta] = axis(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = axis(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function shows(region: Region, { lat, lng }: Point): boolean {
  return (
    Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) < region.longitudeDelta / 2
  );
}

function GoogleMap(props: PinMapProps): ReactElement {
  const { pickup, dropoff, live, height = 220, editing, onPin } = props;
  const { colors, tones, dark } = useTheme();
  const points = pointsInView(props);
  const [firstRegion] = useState(() => regionAround(points));
  const [ready, setReady] = useState(false);
  const map = useRef<MapView>(null);
  const view = useRef({ region: firstRegion, hasTiles: false });

  const keepInView = useEffectEvent(() => {
    if (!points.every((point) => shows(view.current.region, point))) {
      map.current?.animateToRegion(regionAround(points));
    }
  });
  const shown = JSON.stringify(points);
  useEffect(() => {
    // Android drops a move that is asked for sooner.
    if (ready) keepInView();
  }, [shown, ready]);

  const place = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void => {
    const { region, hasTiles } = view.current;
    const zoom = Math.log2(360 / region.longitudeDelta);
    onPin?.(roundPin(coordinate.latitude, coordinate.longitude), hasTiles && zoom >= STREET_ZOOM);
  };

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        ref={map}
        aria-label="Map"
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={dark ? "dark" : "light"}
        style={StyleSheet.absoluteFill}
        initialRegion={firstRegion}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onMapLoaded={() => (view.current.hasTiles = true)}
        onRegionChangeComplete={(region) => (view.current.region = region)}
        // A tap on a pin reaches the map too, and is no wish to move one.
        onPress={(event) => editing && event.nativeEvent.action !== "marker-press" && place(event)}
        onPoiClick={editing && place}
      >
        {pickup && dropoff && (
          <Polyline
            coordinates={[latLng(pickup), latLng(dropoff)]}
            strokeColor={colors.outline}
            strokeWidth={2}
          />
        )}
        {ENDS.map((end) => {
          const point = props[end];
          return (
            point && (
              <Marker
                key={end}
                aria-label={MARKER_NAMES[end]}
                coordinate={latLng(point)}
                anchor={{ x: 0.5, y: 1 }}
                draggable={editing === end}
                onDragEnd={place}
              >
                <Svg width={PIN.width} height={PIN.height}>
                  <Path d={PIN.path} fill={colors[PIN[end].color]} stroke={colors.page} strokeWidth={2} />
                  <SvgText
                    x={15}
                    y={20}
                    fontSize={14}
                    fontWeight="700"
                    textAnchor="middle"
                    fill={colors.onAccent}
                  >
                    {PIN[end].letter}
                  </SvgText>
                </Svg>
              </Marker>
            )
          );
        })}
        {live && (
          <Marker
            aria-label={MARKER_NAMES.live}
            coordinate={latLng(live)}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={1}
          >
            <View style={[styles.live, { backgroundColor: tones.info.text, borderColor: colors.page }]} />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const hasKey = (): boolean => Boolean(Constants.expoConfig?.extra?.hasMapsKey);

/** Whether the map can show streets to aim a pin by. */
export const useHasStreets = hasKey;

export function PinMap(props: PinMapProps): ReactElement | null {
  const { dark } = useTheme();
  if (pointsInView(props).length === 0) return null;
  // Google's map view stops the app if it is made without a key.
  return hasKey() ? (
    // It reads its theme only when it is made.
    <GoogleMap key={String(dark)} {...props} />
  ) : (
    <Notice tone="neutral" icon="map" title="No map.">
      This copy of the app was built without a Google Maps key. Addresses, pins and distances still work.
    </Notice>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: "hidden" },
  live: { width: LIVE_SIZE, height: LIVE_SIZE, borderWidth: 3, borderRadius: radius.full },
});
