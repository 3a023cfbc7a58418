import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { PALETTES } from "@/theme/tokens";
import { Card } from "./Card";
import { Text } from "./Text";

interface JoinCodeCardProps {
  code: string;
  /** The text that the QR code encodes. */
  qrValue: string;
  hint: string;
}

/** The QR code is dark on white in both color schemes, because scanners expect that. */
export function JoinCodeCard({ code, qrValue, hint }: JoinCodeCardProps): ReactNode {
  return (
    <Card className="items-center gap-1">
      <View accessible role="img" aria-label="QR code" className="mb-1 overflow-hidden rounded-xl">
        <QRCode
          value={qrValue}
          size={176}
          quietZone={14}
          color={PALETTES.light.onPrimaryContainer}
        />
      </View>
      <Text selectable variant="title" aria-label={[...code].join(" ")} className="tracking-[4px]">
        {code}
      </Text>
      <Text variant="secondary" className="text-center">
        {hint}
      </Text>
    </Card>
  );
}
