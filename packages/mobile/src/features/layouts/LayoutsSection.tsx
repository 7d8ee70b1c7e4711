import type { Layout } from '@seamlight/core';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Button } from '~/components/Button';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { Section } from '~/components/Section';
import { useLayouts } from '~/store/context';
import { selectActiveLayout } from '~/store/layouts-store';
import { AddLayoutCard } from './AddLayoutCard';
import { LayoutActionsSheet } from './LayoutActionsSheet';
import { LayoutCard } from './LayoutCard';
import { NewLayoutSheet } from './NewLayoutSheet';
import { SendLayoutSheet } from './SendLayoutSheet';

/** A longer list is collapsed, so that the rest of Settings stays in reach and mounts quickly. */
const COLLAPSED_LAYOUT_COUNT = 4;

type OpenSheet = { type: 'new' } | { type: 'actions' | 'send' | 'delete'; layout: Layout };

export function LayoutsSection() {
  const layouts = useLayouts((state) => state.layouts);
  const activeLayout = useLayouts(selectActiveLayout);
  const deleteLayout = useLayouts((state) => state.deleteLayout);
  const [isExpanded, setIsExpanded] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const listedLayouts = layouts.filter(
    ({ isActive }, index) => isExpanded || isActive || index < COLLAPSED_LAYOUT_COUNT,
  );

  return (
    <Section title="Layouts">
      {layouts.length === 0 && <AddLayoutCard onPress={() => setSheet({ type: 'new' })} />}
      {listedLayouts.map((layout) => (
        <LayoutCard key={layout.id} layout={layout} onPress={() => setSheet({ type: 'actions', layout })} />
      ))}
      {listedLayouts.length < layouts.length && (
        <Button
          label={`Show all ${layouts.length} layouts`}
          variant="subtle"
          isSmall
          onPress={() => setIsExpanded(true)}
        />
      )}
      {activeLayout && (
        <Button
          label="Send to controller"
          icon={Send}
          onPress={() => setSheet({ type: 'send', layout: activeLayout })}
        />
      )}
      <Button
        label="New layout"
        icon={Plus}
        variant={activeLayout ? 'outlined' : 'primary'}
        onPress={() => setSheet({ type: 'new' })}
      />

      {sheet?.type === 'new' && <NewLayoutSheet onClose={closeSheet} />}
      {sheet?.type === 'send' && <SendLayoutSheet layout={sheet.layout} onClose={closeSheet} />}
      {sheet?.type === 'actions' && (
        <LayoutActionsSheet
          layout={sheet.layout}
          onSend={() => setSheet({ ...sheet, type: 'send' })}
          onDelete={() => setSheet({ ...sheet, type: 'delete' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'delete' && (
        <ConfirmSheet
          title={`Delete “${sheet.layout.name}”?`}
          message="This can’t be undone. The layout on your controller stays as it is."
          confirmLabel="Delete layout"
          cancelLabel="Keep it"
          onConfirm={() => deleteLayout(sheet.layout.id)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
