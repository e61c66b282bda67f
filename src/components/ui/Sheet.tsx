import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  type Text,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetBackdrop } from "@/components/ui/SheetBackdrop";
import { SheetBackground } from "@/components/ui/SheetBackground";
import {
  SheetContent,
  type SheetContentProps,
} from "@/components/ui/SheetContent";
import { spacing } from "@/constants/theme";
import { registerOpenSheet } from "@/context/sheet-store";

type SheetProps = SheetContentProps & { isOpen: boolean };

/**
 * A modal bottom sheet as tall as its content. The content mounts on each opening, in a portal at
 * the root, so it cannot read its screen's contexts (route, form provider). Keep the state of
 * a text input in a component inside the sheet: props cross the portal one render late.
 */
function Sheet({ isOpen, ...contentProps }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...contentProps} /> : null;
}

/** Presents on mount. On unmount, the library animates the last rendered content out. */
function PresentedSheet(props: SheetContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<Text>(null);

  const handleBackPress = useEffectEvent((): boolean => {
    props.onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      handleBackPress
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => registerOpenSheet(), []);

  function focusTitle(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
    }
  }

  function handleDismiss(): void {
    // The library also reports the dismissal that follows an unmount, when the ref is null.
    if (modalRef.current) {
      props.onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={focusTitle}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SheetContent {...props} titleRef={titleRef} />
    </BottomSheetModal>
  );
}

export { Sheet };
export type { SheetProps };
