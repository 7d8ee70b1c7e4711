import { useNavigation } from '@react-navigation/native';
import { getPlayableFavourites, type Favourite } from '@seamlight/core';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Text } from '~/components/Text';
import { ConnectionBar } from '~/features/connection/ConnectionBar';
import { PreviewPanel } from '~/features/preview/PreviewPanel';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetList } from '~/features/scene/SheetList';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import { SheetToolbar } from '~/features/scene/SheetToolbar';
import { useFavourites, usePlayback } from '~/store/context';
import { FavouriteNameSheet } from './FavouriteNameSheet';
import { FavouriteRow } from './FavouriteRow';
import { PlaylistBar } from './PlaylistBar';
import { PlaylistSheet } from './PlaylistSheet';

function TitleBar({ canPlay }: { canPlay: boolean }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <Text role="heading" variant="title" isScaleCapped>
        Favourites
      </Text>
      {canPlay && <Button label="Play" icon={Play} isSmall onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && <PlaylistSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function FavouriteList({ favourites }: { favourites: Favourite[] }) {
  const isPlaying = usePlayback(({ playlistStep }) => playlistStep !== null);
  const renameFavourite = useFavourites((state) => state.renameFavourite);
  const [renamedFavourite, setRenamedFavourite] = useState<Favourite | null>(null);
  return (
    <>
      <SheetToolbar>
        {isPlaying ? <PlaylistBar /> : <TitleBar canPlay={getPlayableFavourites(favourites).length > 0} />}
      </SheetToolbar>
      <SheetList
        data={favourites}
        renderItem={({ item }) => (
          <FavouriteRow favourite={item} onRename={() => setRenamedFavourite(item)} />
        )}
      />
      {renamedFavourite && (
        <FavouriteNameSheet
          title="Rename favourite"
          initialName={renamedFavourite.name}
          onSave={(name) => renameFavourite(renamedFavourite.id, name)}
          onClose={() => setRenamedFavourite(null)}
        />
      )}
    </>
  );
}

export function FavouritesScreen() {
  const navigation = useNavigation();
  const favourites = useFavourites((state) => state.favourites);
  return (
    <SceneScreen header={<ConnectionBar />} scene={<PreviewPanel />}>
      {favourites.length > 0 ? (
        <FavouriteList favourites={favourites} />
      ) : (
        <SheetScrollView className="pt-5">
          <EmptyState
            icon={Star}
            tint="yellow"
            title="No favourites yet. Save one from Effects."
            message="Tap the star under the jacket to keep a look."
          >
            <Button label="Browse effects" onPress={() => navigation.navigate('Effects')} />
          </EmptyState>
        </SheetScrollView>
      )}
    </SceneScreen>
  );
}
