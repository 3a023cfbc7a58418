import { wrapLongitude, type Position } from "@corkwell/domain/geo";
import Constants from "expo-constants";
import type { ComponentType, ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";
import type { MapRegion } from "@/lib/discover/map-region";
import { usePaletteName } from "@/theme/ThemeScope";
import { WINE_COLOUR_SWATCHES } from "@/theme/tokens";

export interface MapMarker extends Position {
  id: string;
  name: string;
}

export interface MapProps {
  /** Read on mount only. */
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  /** Set it only while the location permission is granted, because iOS would ask for it. */
  showsDevicePosition?: boolean;
  isInteractive?: boolean;
  /** A press on a marker shows its name, and a press on the name calls this. */
  onOpenMarker?(id: string): void;
  onRegionChange?(region: MapRegion): void;
}

export interface MapService {
  /** False on Android without a Google Maps key, where mounting `Map` would crash the app. */
  isAvailable: boolean;
  /** Fills its parent. */
  Map: ComponentType<MapProps>;
}

function NativeMap({
  initialRegion: { center, ...deltas },
  markers,
  showsDevicePosition = false,
  isInteractive = true,
  onOpenMarker,
  onRegionChange,
}: MapProps): ReactNode {
  const colorScheme = usePaletteName() === "light" ? "light" : "dark";
  return (
    <MapView
      // Android applies userInterfaceStyle only when it creates the map.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      style={StyleSheet.absoluteFill}
      initialRegion={{ latitude: center.lat, longitude: center.lng, ...deltas }}
      showsUserLocation={showsDevicePosition}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onRegionChange?.({
          center: { lat: latitude, lng: wrapLongitude(longitude) },
          latitudeDelta,
          // Android subtracts the corners, which is negative across the 180th meridian.
          longitudeDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
        })
      }
    >
      {markers.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={name}
          pinColor={WINE_COLOUR_SWATCHES.red}
          onCalloutPress={() => onOpenMarker?.(id)}
        />
      ))}
    </MapView>
  );
}

export function createMapService(): MapService {
  const hasAndroidKey = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return { isAvailable: Platform.OS !== "android" || hasAndroidKey, Map: NativeMap };
}
