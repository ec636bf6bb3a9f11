import type { ReactNode } from "react";
import { LegalScreen } from "@/components/features/legal/LegalScreen";

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen page="privacy" />;
}
