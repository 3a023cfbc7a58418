import { Children, type PropsWithChildren, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

/** At the default text size. */
const MIN_FIELD_WIDTH = 132;

/** Form fields side by side, or one below another when large text needs the width. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => (
        <View className="shrink grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
