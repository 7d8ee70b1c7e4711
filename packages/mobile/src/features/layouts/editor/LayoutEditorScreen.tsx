import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Button } from '~/components/Button';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { showToast } from '~/components/toast';
import { SceneScreen } from '~/features/scene/SceneScreen';
import { SheetScrollView } from '~/features/scene/SheetScrollView';
import type { StackParamList } from '~/navigation/routes';
import { ScreenHeader } from '~/navigation/ScreenHeader';
import { useDevices, useLayouts } from '~/store/context';
import { DraftPreview } from './DraftPreview';
import { LayoutForm } from './LayoutForm';
import { StripSummary } from './StripSummary';
import { useLayoutEditor } from './use-layout-editor';
import { ZoneForm } from './ZoneForm';

export function LayoutEditorScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParamList, 'LayoutEditor'>) {
  const { layoutId, initialContent } = route.params;
  const { haptics } = useDevices();
  const addLayout = useLayouts((state) => state.addLayout);
  const updateLayout = useLayouts((state) => state.updateLayout);
  const editor = useLayoutEditor(initialContent);
  const { parsed, openZoneIndex } = editor;
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const isPrefilledNewLayout = !layoutId && initialContent.zones.length > 0;
  usePreventRemove(
    !isSaved && (editor.hasChanges || isPrefilledNewLayout || openZoneIndex !== null),
    ({ data }) => {
      if (openZoneIndex === null) setBlockedAction(data.action);
      else editor.closeZone();
    },
  );

  function saveLayout() {
    if (isSaved) return;
    haptics.play(parsed.content ? 'success' : 'warning');
    if (!parsed.content) {
      setFailedSaveCount(failedSaveCount + 1);
      return;
    }
    if (layoutId) updateLayout(layoutId, parsed.content);
    else addLayout(parsed.content);
    showToast({ message: 'Saved. Send it to your controller to use it on the jacket.' });
    setIsSaved(true);
  }

  const openZone = openZoneIndex === null ? null : parsed.wiring.zones[openZoneIndex];
  const header = openZone ? (
    <ScreenHeader title={openZone.name} action={<Button label="Done" isSmall onPress={editor.closeZone} />} />
  ) : (
    <ScreenHeader
      title={layoutId ? 'Edit layout' : 'New layout'}
      action={<Button label="Save" isSmall onPress={saveLayout} />}
    />
  );

  return (
    <SceneScreen header={header} scene={<DraftPreview wiring={parsed.wiring} />}>
      <StripSummary editor={editor} />
      <SheetScrollView resetKey={openZone?.id ?? failedSaveCount} className="gap-4 pt-1">
        {openZoneIndex === null ? (
          <LayoutForm editor={editor} hasSaveFailed={failedSaveCount > 0} />
        ) : (
          <ZoneForm editor={editor} zoneIndex={openZoneIndex} />
        )}
      </SheetScrollView>
      {blockedAction && (
        <ConfirmSheet
          title="Discard changes?"
          message="This layout has changes that aren’t saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </SceneScreen>
  );
}
