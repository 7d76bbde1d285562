import { View } from 'react-native';

import { createStylesHook } from '../theme';
import { radii, spacing } from '../tokens';

export function DragHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
}));
