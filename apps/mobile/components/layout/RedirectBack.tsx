import { useFocusEffect } from "expo-router";
import type { ReactNode } from "react";
import { navigateBack } from "@/lib/navigation";

/** Leaves a route that has nothing to show. */
export function RedirectBack(): ReactNode {
  useFocusEffect(navigateBack);
  return null;
}
