import {
  createLayoutDraft,
  createNextZoneDraft,
  parseLayoutDraft,
  type LayoutContent,
  type LayoutDraft,
  type ZoneDraft,
} from '@seamlight/core';
import { useMemo, useState } from 'react';
import { showToast } from '~/components/toast';

export type LayoutEditor = ReturnType<typeof useLayoutEditor>;

export function useLayoutEditor(initialContent: LayoutContent) {
  const [initialDraft] = useState(() => createLayoutDraft(initialContent));
  const [draft, setDraft] = useState(initialDraft);
  const [openZoneId, setOpenZoneId] = useState<string | null>(null);
  const parsed = useMemo(() => parseLayoutDraft(draft), [draft]);
  const openZoneIndex = draft.zones.findIndex(({ id }) => id === openZoneId);

  function updateDraft(changes: Partial<LayoutDraft>) {
    setDraft((current) => ({ ...current, ...changes }));
  }

  return {
    draft,
    parsed,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    /** The zone whose form is shown in place of the layout's. */
    openZoneIndex: openZoneIndex === -1 ? null : openZoneIndex,
    updateDraft,
    openZone: setOpenZoneId,
    closeZone: () => setOpenZoneId(null),
    addZone() {
      const zone = createNextZoneDraft(parsed.wiring);
      updateDraft({ zones: [...draft.zones, zone] });
      setOpenZoneId(zone.id);
    },
    replaceZone: (zone: ZoneDraft) =>
      updateDraft({ zones: draft.zones.map((other) => (other.id === zone.id ? zone : other)) }),
    removeZone(zoneIndex: number) {
      const zone = draft.zones[zoneIndex];
      const insertZone = (zones: ZoneDraft[]) => [
        ...zones.slice(0, zoneIndex),
        zone,
        ...zones.slice(zoneIndex),
      ];
      updateDraft({ zones: draft.zones.filter((other) => other !== zone) });
      setOpenZoneId(null);
      showToast({
        message: `Removed “${parsed.wiring.zones[zoneIndex].name}”`,
        action: {
          label: 'Undo',
          onPress: () => setDraft((current) => ({ ...current, zones: insertZone(current.zones) })),
        },
      });
    },
  };
}
