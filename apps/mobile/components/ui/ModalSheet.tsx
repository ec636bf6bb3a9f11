import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLocale } from "@/i18n/useLocale";
import { colors, motion, sizes, spacing } from "@/theme/theme";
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
      <View style={[styles.container, { paddingTop: top }]} onAccessibilityEscape={onDismiss}>
        <Backdrop />
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onDismiss}
          style={styles.dismissArea}
        />
        <SheetSurface key={title}>
          <ScrollView
            bounces={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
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

function Backdrop(): ReactNode {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, { duration: motion.fadeMs }));
  }, [opacity]);
  return <Animated.View style={[styles.backdrop, { opacity }]} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: sizes.touchTarget },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
