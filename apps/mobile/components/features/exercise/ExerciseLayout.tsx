import { createContext, type PropsWithChildren, type ReactNode, useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Felt } from "@/components/features/table/Felt";
import { spacing } from "@/theme/theme";
import { KEY_GAP } from "./AnswerKey";

/** The correction sheet, which replaces the controls once the exercise is answered. */
export const CorrectionSheetContext = createContext<ReactNode>(null);

interface ExerciseLayoutProps {
  controls: ReactNode;
  /** A tall correction scrolls rather than shrink the table below this height. */
  minimumTableHeight?: number;
}

/** The felt with `children` on it, above the controls or the correction. */
export function ExerciseLayout({
  controls,
  minimumTableHeight = 210,
  children,
}: PropsWithChildren<ExerciseLayoutProps>): ReactNode {
  const correctionSheet = useContext(CorrectionSheetContext);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  // The correction takes at least the height of the controls, so a short one leaves the table as is.
  const [controlsHeight, setControlsHeight] = useState(0);

  return (
    <View style={styles.container}>
      <View style={[styles.table, { flexBasis: minimumTableHeight }]}>
        <View style={styles.felt}>
          <Felt />
        </View>
        {children}
      </View>
      {correctionSheet ? (
        <View key="correction" style={[styles.correction, { minHeight: controlsHeight }]}>
          {correctionSheet}
        </View>
      ) : (
        <View
          key="controls"
          style={[styles.controls, { paddingBottom }]}
          onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
        >
          {controls}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  table: { flexGrow: 1, paddingTop: spacing.lg + spacing.xs },
  felt: { position: "absolute", top: 0, left: 0, right: 0, bottom: -spacing.xxl },
  controls: { gap: KEY_GAP, paddingHorizontal: spacing.sm },
  correction: { flexShrink: 1, justifyContent: "flex-end" },
});
