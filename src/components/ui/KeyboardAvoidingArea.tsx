import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

type KeyboardAvoidingAreaProps = {
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Fills the part of its parent that the keyboard leaves free. */
function KeyboardAvoidingArea({
  isEnabled = true,
  style,
  children,
}: KeyboardAvoidingAreaProps): ReactElement {
  const containerRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  // `automaticOffset` asks the native view, whose position is wrong while its screen is opening.
  function measureTopOffset(): void {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setTopOffset(pageY)
    );
  }

  return (
    <View ref={containerRef} onLayout={measureTopOffset} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isEnabled}
        keyboardVerticalOffset={topOffset}
        style={[styles.fill, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

export { KeyboardAvoidingArea };
