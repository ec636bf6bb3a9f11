import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Banner, type BannerProps } from "@/components/ui/Banner";
import { i18n } from "@/i18n/i18n";
import { type NoticeType, showNotice } from "@/lib/notices";
import { useStorageFault } from "@/stores/recordStore";
import { colors, radii, sizes, spacing } from "@/theme/theme";

function createNoticeRenderer(appearance: Omit<BannerProps, "message">): ToastConfig[string] {
  return ({ text1, isVisible }) =>
    text1 ? (
      <View aria-hidden={!isVisible} style={styles.notice}>
        <View style={styles.shadow}>
          <Banner message={text1} {...appearance} />
        </View>
      </View>
    ) : null;
}

const TOAST_CONFIG: Record<NoticeType, ToastConfig[string]> = {
  success: createNoticeRenderer({ tone: "correct", icon: "checkmark-circle" }),
  info: createNoticeRenderer({ tone: "accent", icon: "information-circle" }),
  error: createNoticeRenderer({ tone: "wrong", icon: "alert-circle" }),
};

export function NoticeHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const storageFault = useStorageFault();

  useEffect(() => {
    if (!storageFault) return;
    showNotice("error", i18n.t(`storage.${storageFault}`));
    useStorageFault.setState(null);
  }, [storageFault]);

  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.xs} />;
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: `0 0 6px 4px ${colors.page}` },
  // A notice covers the header, whose buttons must still receive taps.
  notice: {
    pointerEvents: "none",
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.lg,
  },
});
