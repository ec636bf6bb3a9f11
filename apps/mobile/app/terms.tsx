import type { ReactNode } from "react";
import { LegalScreen } from "@/components/features/legal/LegalScreen";

export default function TermsRoute(): ReactNode {
  return <LegalScreen page="terms" />;
}
