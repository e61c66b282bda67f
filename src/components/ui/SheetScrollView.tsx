import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from "react-native";

import { spacing } from "@/constants/theme";

type SheetScrollViewProps = {
  /** The height that the sheet's footer covers. */
  bottomInset: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The library shrinks a tall sheet to fit above the keyboard; this keeps its focused input in view. */
function SheetScrollView({
  bottomInset,
  contentStyle,
  children,
}: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;

    const visibleHeight = nativeEvent.layout.height - bottomInset - spacing.sm;
    input.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, y + height - visibleHeight),
        animated: false,
      })
    );
  }

  return (
    <View onLayout={scrollToFocusedInput} style={styles.viewport}>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          style={[contentStyle, { paddingBottom: bottomInset + spacing.xs }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });

export { SheetScrollView };
