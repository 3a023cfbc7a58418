import { parseFriendCode } from "@corkwell/domain/friend-code";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FriendCodeForm } from "@/components/community/FriendCodeForm";

/** A link only fills in the code: following discloses the user's name, so it needs a tap. */
export default function AddFriendScreen(): ReactNode {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  return <FriendCodeForm key={code} initialCode={parseFriendCode(String(code)) ?? ""} />;
}
