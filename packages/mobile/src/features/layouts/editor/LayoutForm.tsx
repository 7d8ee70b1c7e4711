import {
  COLOR_ORDERS,
  getFirstZoneError,
  LED_COUNT_LIMITS,
  MAX_ZONE_COUNT,
  STRIP_TYPES,
  type ParsedDraft,
} from '@seamlight/core';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Footnote } from '~/components/Footnote';
import { Notice } from '~/components/Notice';
import { NumberField } from '~/components/NumberField';
import { Section } from '~/components/Section';
import { SegmentedControl } from '~/components/SegmentedControl';
import { TextField } from '~/components/TextField';
import type { LayoutEditor } from './use-layout-editor';
import { ZoneListItem } from './ZoneListItem';

const STRIP_TYPE_OPTIONS = STRIP_TYPES.map((value) => ({ value, label: value }));
const COLOR_ORDER_OPTIONS = COLOR_ORDERS.map((value) => ({ value, label: value }));

function getErrorMessages({ wiring, wiringErrors, zoneFieldErrors }: ParsedDraft): string[] {
  const invalidZones = wiring.zones.filter((_, index) => getFirstZoneError(zoneFieldErrors[index]));
  return [
    ...wiringErrors.map(({ message }) => message),
    ...invalidZones.map(({ name }) => `${name} has details to fix.`),
  ];
}

export function LayoutForm({ editor, hasSaveFailed }: { editor: LayoutEditor; hasSaveFailed: boolean }) {
  const { draft, parsed, updateDraft } = editor;
  // A layout with no zones yet is not a mistake until the user tries to save it.
  const errorMessages = draft.zones.length > 0 || hasSaveFailed ? getErrorMessages(parsed) : [];
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <View className="grow-[9] basis-44">
          <TextField
            label="Layout name"
            value={draft.name}
            error={parsed.nameError}
            onChangeText={(name) => updateDraft({ name })}
          />
        </View>
        <View className="grow basis-[148px]">
          <NumberField
            label="Total LEDs"
            text={draft.totalLeds}
            limits={LED_COUNT_LIMITS}
            error={parsed.totalLedsError}
            onChangeText={(totalLeds) => updateDraft({ totalLeds })}
          />
        </View>
      </View>
      {errorMessages.length > 0 && <Notice kind="error" message={errorMessages.join('\n')} />}
      <Section title="Zones">
        {parsed.wiring.zones.map((zone, index) => (
          <ZoneListItem
            key={zone.id}
            zone={zone}
            zoneIndex={index}
            hasFieldError={getFirstZoneError(parsed.zoneFieldErrors[index]) !== undefined}
            hasWiringError={parsed.wiringErrors.some(({ zoneIds }) => zoneIds.includes(zone.id))}
            onPress={() => editor.openZone(zone.id)}
            onChangeLit={(lit) => editor.replaceZone({ ...draft.zones[index], lit })}
          />
        ))}
        {draft.zones.length === 0 && (
          <Footnote>
            A zone is a stretch of strip on one part of the jacket. Start at the controller.
          </Footnote>
        )}
        {draft.zones.length < MAX_ZONE_COUNT ? (
          <Button label="Add zone" icon={Plus} variant="outlined" onPress={editor.addZone} />
        ) : (
          <Footnote>{`A layout can have up to ${MAX_ZONE_COUNT} zones.`}</Footnote>
        )}
      </Section>
      <SegmentedControl
        label="Strip type"
        isLabelVisible
        options={STRIP_TYPE_OPTIONS}
        value={draft.stripType}
        onChange={(stripType) => updateDraft({ stripType })}
      />
      <SegmentedControl
        label="Colour order"
        isLabelVisible
        options={COLOR_ORDER_OPTIONS}
        value={draft.colorOrder}
        onChange={(colorOrder) => updateDraft({ colorOrder })}
      />
    </>
  );
}
