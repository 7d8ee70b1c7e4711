import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { TouchLockButton } from '~/features/touch-lock/TouchLockButton';
import { usePlayback, useSettings } from '~/store/context';
import { describePlaylist } from './playlist-options';

export function PlaylistBar() {
  const description = useSettings((state) =>
    describePlaylist(state.playlistIntervalMs, state.isPlaylistShuffled),
  );
  const advancePlaylist = usePlayback((state) => state.advancePlaylist);
  const stopPlaylist = usePlayback((state) => state.stopPlaylist);
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <Text role="heading" variant="heading" isScaleCapped>
          Playing
        </Text>
        <Text variant="caption" color="mutedForeground" isScaleCapped>
          {description}
        </Text>
      </View>
      <TouchLockButton />
      <IconButton icon={SkipForward} label="Next favourite" onPress={advancePlaylist} />
      <IconButton icon={Square} label="Stop playing" variant="accent" isFilled onPress={stopPlaylist} />
    </View>
  );
}
