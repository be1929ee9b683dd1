import { View } from 'react-native';

import type { Child } from '../../../domain/records/child';
import Photo from '../photos/Photo';
import Txt from '../ui/Txt';

interface AvatarProps {
  child: Child;
}

export default function Avatar({ child }: AvatarProps) {
  if (child.photoId) return <Photo id={child.photoId} label="" className="h-14 w-14 rounded-full" />;
  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-chosen">
      <Txt variant="headline" maxFontSizeMultiplier={1.3}>
        {[...child.name][0]?.toUpperCase()}
      </Txt>
    </View>
  );
}
