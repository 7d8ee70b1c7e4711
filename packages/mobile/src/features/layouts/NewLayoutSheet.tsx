import { useNavigation } from '@react-navigation/native';
import { EMPTY_LAYOUT_CONTENT, SAMPLE_LAYOUT, type LayoutContent } from '@seamlight/core';
import Download from 'lucide-react-native/icons/download';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Sheet, type DismissSheet } from '~/components/Sheet';
import { Spinner } from '~/components/Spinner';
import { selectController } from '~/store/connection-store';
import { useConnection } from '~/store/context';
import { describeWiring, LAYOUT_FAILURE_MESSAGES } from './layout-text';

export function NewLayoutSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const controller = useConnection(selectController);
  const importLayout = useConnection((state) => state.importLayout);
  const [isImporting, setIsImporting] = useState(false);
  const [importError, setImportError] = useState<string | null>(null);
  const canImport = controller?.protocol === 'ledlink' && !controller.isLegacyBuild;

  function openEditor(dismiss: DismissSheet, content: Partial<LayoutContent>) {
    const initialContent = { ...EMPTY_LAYOUT_CONTENT, ...content, name: EMPTY_LAYOUT_CONTENT.name };
    dismiss(() => navigation.navigate('LayoutEditor', { initialContent }));
  }

  async function importFromController(dismiss: DismissSheet) {
    setIsImporting(true);
    setImportError(null);
    const result = await importLayout();
    setIsImporting(false);
    if (result.layout) openEditor(dismiss, result.layout);
    else setImportError(LAYOUT_FAILURE_MESSAGES[result.failure]);
  }

  return (
    <Sheet title="New layout" isDismissible={!isImporting} onClose={onClose}>
      {(dismiss) => (
        <>
          <RowGroup>
            <Row
              icon={Download}
              tint="green"
              title="Import from controller"
              subtitle={
                canImport
                  ? 'Copy the layout your jacket already has'
                  : 'Needs a connected jacket with recent LEDLINK firmware'
              }
              onPress={canImport && !isImporting ? () => importFromController(dismiss) : undefined}
            />
            <Row
              icon={Shirt}
              tint="purple"
              title="Start from the sample jacket"
              subtitle={describeWiring(SAMPLE_LAYOUT)}
              onPress={() => openEditor(dismiss, SAMPLE_LAYOUT)}
            />
            <Row
              icon={PencilRuler}
              tint="yellow"
              title="Start from scratch"
              subtitle="Add each zone in wiring order"
              onPress={() => openEditor(dismiss, {})}
            />
          </RowGroup>
          {isImporting && <Spinner label="Reading the layout…" />}
          {importError && <Notice kind="error" message={importError} />}
        </>
      )}
    </Sheet>
  );
}
