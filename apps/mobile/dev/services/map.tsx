import { wrapLongitude, type Position } from "@corkwell/domain/geo";
import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { MapProps, MapService } from "@/lib/device/map";
import type { MapRegion } from "@/lib/discover/map-region";
import { usePaletteName } from "@/theme/ThemeScope";
import { CARD_SHADOW } from "@/theme/tokens";
import { DEMO_POSITION } from "./location";

const MAP_COLORS = {
  light: {
    land: "#EFE7E0",
    street: "#FFFFFF",
    avenue: "#FAEFD2",
    park: "#D5E4CA",
    water: "#C9DDEA",
  },
  dark: {
    land: "#272022",
    street: "#3A3033",
    avenue: "#4C4030",
    park: "#25332A",
    water: "#1E2C39",
  },
};

const STREET_PATH = Array.from({ length: 18 }, (_, index) => {
  const offset = index * 38 + (index % 3) * 8 - 140;
  return `M${offset} -160V460M-160 ${offset * 0.8}H560`;
}).join("");

function InventedStreets(): ReactNode {
  const colors = usePaletteName() === "light" ? MAP_COLORS.light : MAP_COLORS.dark;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 260" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={260} fill={colors.land} />
      <G transform="rotate(-16 200 130)">
        <Path d={STREET_PATH} stroke={colors.street} strokeWidth={2.5} />
        <Rect x={29} y={23} width={58} height={47} rx={5} fill={colors.park} />
        <Rect x={295} y={108} width={66} height={52} rx={5} fill={colors.park} />
      </G>
      <Path
        d="M-10 150Q120 140 176 96T410 40M120 -10L176 96Q215 170 240 270"
        fill="none"
        stroke={colors.avenue}
        strokeWidth={7}
      />
      <Circle cx={176} cy={96} r={11} fill={colors.park} stroke={colors.avenue} strokeWidth={6} />
      <Path
        d="M-5 246Q110 226 220 238T405 188V265H-5Z"
        fill={colors.water}
        stroke={colors.street}
        strokeWidth={4}
      />
    </Svg>
  );
}

function projectPosition({ lat, lng }: Position, region: MapRegion): ViewStyle {
  return {
    left: `${50 + (100 * wrapLongitude(lng - region.center.lng)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (lat - region.center.lat)) / region.latitudeDelta}%`,
  };
}

/** Draws the markers at their relative positions over an invented street plan. It does not pan. */
function SchematicMap({
  initialRegion,
  markers,
  showsDevicePosition,
  onOpenMarker,
}: MapProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <View style={StyleSheet.absoluteFill}>
      <InventedStreets />
      {showsDevicePosition && (
        <View
          className="absolute -m-2 h-4 w-4 rounded-full border-2 border-white bg-[#2F7DE1]"
          style={[
            projectPosition(DEMO_POSITION, initialRegion),
            { boxShadow: "0 0 0 9px #2F7DE133" },
          ]}
        />
      )}
      {markers.map((marker) => {
        const isSelected = marker.id === selectedId;
        return (
          <View
            key={marker.id}
            className="absolute h-0 w-0 items-center justify-end"
            style={[projectPosition(marker, initialRegion), { zIndex: Number(isSelected) }]}
          >
            <Pressable
              role="button"
              aria-label={`Map pin: ${marker.name}`}
              onPress={() => (isSelected ? onOpenMarker?.(marker.id) : setSelectedId(marker.id))}
              className="w-max items-center"
            >
              <View
                className="h-8 flex-row items-center gap-1 rounded-full border-2 border-surface bg-primary px-1.5"
                style={{ boxShadow: CARD_SHADOW }}
              >
                <Icon name="glass-wine" size={16} color="onPrimary" />
                {isSelected && (
                  <Text variant="label" className="pr-1 text-on-primary">
                    {marker.name}
                  </Text>
                )}
              </View>
              <View className="-mt-[7px] h-2 w-2 rotate-45 bg-primary" />
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

export function createDevMapService(): MapService {
  return { isAvailable: true, Map: SchematicMap };
}
