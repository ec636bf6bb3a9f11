import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { PillTabs } from "@/components/ui/PillTabs";
import { refreshEntitlement } from "@/stores/entitlementStore";
import { sizes } from "@/theme/theme";
import { FAKE_BILLING_MODES, type FakeBilling, type FakeBillingMode } from "./billing.fake";

interface DevMenuProps {
  billing: FakeBilling;
  onLoadHistory: () => void;
}

/** Opens from the top centre of the screen, where the app has no control. */
export function DevMenu({ billing, onLoadHistory }: DevMenuProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [mode, setMode] = useState(billing.mode);

  function selectMode(selectedMode: FakeBillingMode): void {
    billing.mode = selectedMode;
    setMode(selectedMode);
  }

  function expireSubscription(): void {
    billing.expireSubscription();
    refreshEntitlement(billing);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { top }]}
      >
        <Icon name="ellipsis-horizontal" size={14} color="borderStrong" />
      </Pressable>
      {isOpen && (
        <ModalSheet title="Dev menu" message="Fake store mode" onDismiss={() => setIsOpen(false)}>
          <PillTabs
            values={FAKE_BILLING_MODES}
            selectedValue={mode}
            getLabel={String}
            onSelect={selectMode}
          />
          <Button label="Expire the subscription" variant="outline" onPress={expireSubscription} />
          <Button
            label="Replace progress with a sample history"
            variant="outline"
            onPress={onLoadHistory}
          />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    alignSelf: "center",
    alignItems: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
