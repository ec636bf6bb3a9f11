import type { PropsWithChildren, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "@/i18n/useLocale";
import { colors, sizes, spacing } from "@/theme/theme";
import { AppText } from "./AppText";
import { SheetSurface } from "./SheetSurface";

interface ModalSheetProps {
  title: string;
  message?: string;
  /** Called by the backdrop, Android back and the screen reader's escape gesture. */
  onDismiss: () => void;
}

export function ModalSheet({
  title,
  message,
  onDismiss,
  children,
}: PropsWithChildren<ModalSheetProps>): ReactNode {
  const { t } = useLocale();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.backdrop, { paddingTop: top }]} onAccessibilityEscape={onDismiss}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onDismiss}
          style={styles.dismissArea}
        />
        <SheetSurface key={title}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" size="heading" isBold>
              {title}
            </AppText>
            {message ? (
              <AppText size="subtitle" color="textMuted">
                {message}
              </AppText>
            ) : null}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </SheetSurface>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: sizes.touchTarget },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
