import type { ReactNode } from "react";
import { Chip } from "@/components/features/table/Chip";
import { FeltGlow } from "@/components/features/table/FeltGlow";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLocale } from "@/i18n/useLocale";
import { navigateHome } from "@/lib/navigation";

const CHIPS = {
  notFound: { color: "chipBrass", label: "?" },
  unexpected: { color: "chipRed", label: "!" },
} as const;

interface FailureScreenProps {
  type: keyof typeof CHIPS;
  onReturnHome: () => void;
}

export function FailureScreen({ type, onReturnHome }: FailureScreenProps): ReactNode {
  const { t } = useLocale();
  return (
    <Screen background={<FeltGlow />}>
      <ScreenContent>
        <EmptyState
          illustration={<Chip size={112} {...CHIPS[type]} />}
          title={t(`failures.${type}.title`)}
          message={t(`failures.${type}.message`)}
        >
          <Button label={t("failures.returnHome")} onPress={onReturnHome} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  return <FailureScreen type="notFound" onReturnHome={navigateHome} />;
}
