import type { ReactNode } from "react";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DefinitionList } from "@/components/ui/DefinitionList";
import { useLocale } from "@/i18n/useLocale";
import { navigateBack } from "@/lib/navigation";
import { entitlementStore, useTransaction } from "@/stores/entitlementStore";
import { BillingMessage } from "./BillingMessage";
import { openSubscriptionSettings } from "./openSubscriptionSettings";

export function ActiveSubscription(): ReactNode {
  const { t, formatDate } = useLocale();
  const isJustActivated = useTransaction((state) => state.outcome === "success");
  const expiresAt = entitlementStore.useData()?.expiresAt;
  return (
    <>
      {isJustActivated ? (
        <BillingMessage outcome="success" />
      ) : (
        <Banner tone="accent" icon="checkmark-circle" message={t("paywall.alreadySubscribed")} />
      )}
      {expiresAt ? (
        <DefinitionList
          definitions={[{ term: t("paywall.paidUntil"), value: formatDate(new Date(expiresAt)) }]}
        />
      ) : null}
      <Button label={t("common.continue")} variant="accent" onPress={navigateBack} />
      <Button
        label={t("settings.manageSubscription")}
        variant="plain"
        isSmall
        onPress={openSubscriptionSettings}
      />
    </>
  );
}
