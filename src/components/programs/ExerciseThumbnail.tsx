import type { ReactElement } from "react";
import { View, type DimensionValue } from "react-native";

import { MediaImage } from "@/components/media/MediaImage";
import { Icon } from "@/components/ui/Icon";
import { radius } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type ExerciseThumbnailProps = {
  url: string | null;
  width?: DimensionValue;
  borderRadius?: number;
};

/** A 4:3 thumbnail, or an icon for an exercise without media. */
function ExerciseThumbnail({
  url,
  width = 80,
  borderRadius = radius.cell,
}: ExerciseThumbnailProps): ReactElement {
  const styles = useStyles();
  const frame = { width, aspectRatio: 4 / 3, borderRadius };

  if (url) return <MediaImage url={url} style={frame} />;
  return (
    <View style={[styles.placeholder, frame]}>
      <Icon name="dumbbell" size={18} color="outline" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.field,
  },
}));

export { ExerciseThumbnail };
