import { useNavigation } from '@react-navigation/native';
import { countLitLeds, type Layout } from '@seamlight/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { Row } from '~/components/Row';
import { RowGroup } from '~/components/RowGroup';
import { Sheet } from '~/components/Sheet';
import { useLayouts } from '~/store/context';
import { describeWiring } from './layout-text';

type Props = { layout: Layout; onSend: () => void; onDelete: () => void; onClose: () => void };

export function LayoutActionsSheet({ layout, onSend, onDelete, onClose }: Props) {
  const navigation = useNavigation();
  const activateLayout = useLayouts((state) => state.activateLayout);
  const duplicateLayout = useLayouts((state) => state.duplicateLayout);
  const openEditor = () =>
    navigation.navigate('LayoutEditor', { layoutId: layout.id, initialContent: layout });

  return (
    <Sheet
      title={layout.name}
      subtitle={`${describeWiring(layout)} · ${countLitLeds(layout)} lit`}
      onClose={onClose}
    >
      {(dismiss) => (
        <RowGroup>
          {!layout.isActive && (
            <Row
              icon={Check}
              tint="green"
              title="Set active"
              onPress={() => dismiss(() => activateLayout(layout.id))}
            />
          )}
          <Row icon={Pencil} tint="yellow" title="Edit" onPress={() => dismiss(openEditor)} />
          <Row icon={Send} tint="blue" title="Send to controller" onPress={() => dismiss(onSend)} />
          <Row
            icon={Copy}
            tint="purple"
            title="Duplicate"
            onPress={() => dismiss(() => duplicateLayout(layout))}
          />
          <Row icon={Trash} tint="red" title="Delete" onPress={() => dismiss(onDelete)} />
        </RowGroup>
      )}
    </Sheet>
  );
}
