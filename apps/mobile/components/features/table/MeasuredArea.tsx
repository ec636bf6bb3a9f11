import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

export interface AreaSize {
  width: number;
  height: number;
}

const ESTIMATED_SIZE: AreaSize = { width: 360, height: 280 };

/** Takes the free space and passes its size to `children`, which stay invisible until measured. */
export function MeasuredArea({ children }: { children: (size: AreaSize) => ReactNode }): ReactNode {
  const [size, setSize] = useState<AreaSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen below the top of the stack can report an empty layout.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.content, !size && styles.invisible]}>
        {children(size ?? ESTIMATED_SIZE)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "space-evenly" },
  invisible: { opacity: 0 },
});
