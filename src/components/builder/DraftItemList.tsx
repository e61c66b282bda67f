import {
  useCallback,
  useState,
  type ReactElement,
  type RefObject,
} from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import DraggableFlatList, {
  ScaleDecorator,
  type DragEndParams,
  type RenderItemParams,
} from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";

import { KeyboardAvoidingArea } from "@/components/ui/KeyboardAvoidingArea";
import { spacing } from "@/constants/theme";
import { draftActions, useOpenDraft } from "@/context/program-draft-store";

import { DraftItemCard } from "./DraftItemCard";
import { EmptyDraft } from "./EmptyDraft";

type DraftItemListProps = {
  listRef: RefObject<FlatList<string> | null>;
  header: ReactElement;
  /** Ignores touches, so that nothing is edited after a save has read the draft. */
  isLocked: boolean;
  /** Must keep its identity, or every row renders again. */
  onOpenOptions: (itemId: string) => void;
};

/** The list's pan gesture must lose to scrolls and swipes, except while a row is lifted. */
const PAN_ACTIVATION_DISTANCES = { idle: 100, dragging: 1 };

function DraftItemList({
  listRef,
  header,
  isLocked,
  onOpenOptions,
}: DraftItemListProps): ReactElement {
  const itemIds = useOpenDraft(({ items }) => items.map(({ id }) => id)) ?? [];

  const [isDragging, setIsDragging] = useState(false);

  function beginDrag(): void {
    Keyboard.dismiss();
    setIsDragging(true);
  }

  function endDrag({ from, to }: DragEndParams<string>): void {
    setIsDragging(false);
    if (from !== to) draftActions.moveItem(from, to);
  }

  const renderItem = useCallback(
    ({ item: itemId, drag, isActive }: RenderItemParams<string>) => (
      <ScaleDecorator activeScale={1.02}>
        <View style={styles.row}>
          <DraftItemCard
            itemId={itemId}
            isDragged={isActive}
            onDragStart={drag}
            onOpenOptions={onOpenOptions}
          />
        </View>
      </ScaleDecorator>
    ),
    [onOpenOptions]
  );

  // The list cannot take a keyboard-aware scroll view. A native one reveals its focused input
  // when it shrinks on Android, and when it adjusts its own insets on iOS.
  return (
    <KeyboardAvoidingArea
      isEnabled={Platform.OS === "android"}
      style={isLocked && styles.locked}
    >
      <DraggableFlatList
        ref={listRef}
        data={itemIds}
        keyExtractor={(itemId) => itemId}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyDraft}
        activationDistance={
          PAN_ACTIVATION_DISTANCES[isDragging ? "dragging" : "idle"]
        }
        onDragBegin={beginDrag}
        onDragEnd={endDrag}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={styles.content}
      />
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locked: { pointerEvents: "none", opacity: 0.6 },
  content: { flexGrow: 1, paddingBottom: spacing.xs },
  row: { paddingBottom: spacing.md },
});

export { DraftItemList };
