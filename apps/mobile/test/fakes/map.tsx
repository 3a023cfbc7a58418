import { View } from "react-native";

export function createFakeMapService() {
  return { isAvailable: true, Map: (props) => <View testID="map" {...props} /> };
}
