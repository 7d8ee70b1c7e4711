import Play from 'lucide-react-native/icons/play';
import { Button } from '~/components/Button';
import { Footnote } from '~/components/Footnote';
import { SegmentedControl } from '~/components/SegmentedControl';
import { Sheet } from '~/components/Sheet';
import { usePlayback, useSettings } from '~/store/context';
import { INTERVAL_OPTIONS, ORDER_OPTIONS } from './playlist-options';

export function PlaylistSheet({ onClose }: { onClose: () => void }) {
  const { playlistIntervalMs, isPlaylistShuffled, updateSettings } = useSettings((state) => state);
  const startPlaylist = usePlayback((state) => state.startPlaylist);
  return (
    <Sheet title="Play favourites" onClose={onClose}>
      {(dismiss) => (
        <>
          <SegmentedControl
            label="Order"
            isLabelVisible
            options={ORDER_OPTIONS}
            value={isPlaylistShuffled}
            onChange={(value) => updateSettings({ isPlaylistShuffled: value })}
          />
          <SegmentedControl
            label="Change every"
            isLabelVisible
            options={INTERVAL_OPTIONS}
            value={playlistIntervalMs}
            onChange={(value) => updateSettings({ playlistIntervalMs: value })}
          />
          <Button label="Start playing" icon={Play} onPress={() => dismiss(startPlaylist)} />
          <Footnote>Plays until you pick something else. Live modes are skipped.</Footnote>
        </>
      )}
    </Sheet>
  );
}
