import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Card } from "./Card";
import { Text } from "./Text";

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
  className?: string;
}

/** A card of rows with a divider between them. */
export function ListGroup({ title, footer, className, children }: ListGroupProps): ReactNode {
  return (
    <View className={mergeClassNames("gap-2", className)}>
      {title ? (
        <Text role="heading" variant="overline" className="mt-2 px-1 text-muted">
          {title}
        </Text>
      ) : null}
      <Card className="overflow-hidden p-0">
        {/* The negative margin clips the divider of the first row. */}
        <View className="-mt-px">
          {Children.map(children, (row) =>
            row ? <View className="border-t border-divider">{row}</View> : null,
          )}
        </View>
      </Card>
      {footer ? (
        <Text variant="caption" className="px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
