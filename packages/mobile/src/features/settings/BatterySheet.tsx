import { estimateCurrent, estimateRuntimeHours, getEffect, SAMPLE_LAYOUT } from '@seamlight/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Footnote } from '~/components/Footnote';
import { Notice } from '~/components/Notice';
import { SegmentedControl } from '~/components/SegmentedControl';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { selectController } from '~/store/connection-store';
import { useConnection, useLayouts, useOutput, useSettings } from '~/store/context';
import { selectActiveLayout } from '~/store/layouts-store';

/** LEDLINK's limit, assumed while no controller is connected to report its own. */
const DEFAULT_CURRENT_LIMIT_MA = 2000;

const CAPACITY_OPTIONS = [5000, 10_000, 20_000, 27_000].map((value) => ({
  value,
  label: value.toLocaleString('en-GB'),
}));

const formatCurrent = (currentMa: number) => `${(currentMa / 1000).toFixed(1)} A`;
const formatHours = (hours: number) => `${hours.toFixed(hours < 10 ? 1 : 0)} h`;

function Figure({ value, label, className }: { value: string; label: string; className: string }) {
  return (
    <View accessible className={`flex-1 rounded-card p-3.5 ${className}`}>
      <Text variant="title" isScaleCapped>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function BatterySheet({ onClose }: { onClose: () => void }) {
  const layout = useLayouts(selectActiveLayout) ?? SAMPLE_LAYOUT;
  const selection = useOutput((state) => state.selection);
  const controller = useConnection(selectController);
  const powerBankMah = useSettings((state) => state.powerBankMah);
  const updateSettings = useSettings((state) => state.updateSettings);
  const limitMa = controller ? controller.currentLimitMa : DEFAULT_CURRENT_LIMIT_MA;
  const { averageMa, peakMa, isLimited } = useMemo(
    () => estimateCurrent(layout, selection, limitMa),
    [layout, selection, limitMa],
  );

  return (
    <Sheet
      title="Battery estimate"
      subtitle={`${getEffect(selection.effectId).name} at ${selection.brightness}% on ${layout.name}`}
      onClose={onClose}
    >
      <View className="flex-row gap-2.5">
        <Figure
          value={formatHours(estimateRuntimeHours(averageMa, powerBankMah))}
          label="on a full power bank"
          className="bg-tintGreen"
        />
        <Figure value={formatCurrent(averageMa)} label="average draw" className="bg-tintYellow" />
      </View>
      <SegmentedControl
        label="Power bank size in mAh"
        isLabelVisible
        options={CAPACITY_OPTIONS}
        value={powerBankMah}
        onChange={(value) => updateSettings({ powerBankMah: value })}
      />
      {isLimited && limitMa !== null && (
        <Notice
          kind="warning"
          message={`At its brightest this look needs ${formatCurrent(peakMa)}. The controller will dim it to stay under ${formatCurrent(limitMa)}.`}
        />
      )}
      <Footnote>An estimate. Real strips and power banks vary.</Footnote>
    </Sheet>
  );
}
